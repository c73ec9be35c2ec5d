/** Where requests go, given the address in Settings. Undefined until a school has set one. */
export function serverAddress(setting: string): string | undefined {
  return (setting || process.env.EXPO_PUBLIC_SERVER_URL)?.replace(/\/+$/, '') || undefined;
}
