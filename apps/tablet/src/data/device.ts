/** What the store needs from the device, besides SQLite. */
export interface Device {
  /** The wall clock in milliseconds, which anyone can change. */
  now(): number;
  randomId(): string;
  secrets: {
    read(key: string): Promise<string | null>;
    write(key: string, value: string): Promise<void>;
  };
  /** Removes what lies outside the database: exported PDFs, copies of picked files and the school's join code. */
  clearCaches(): Promise<void>;
}
