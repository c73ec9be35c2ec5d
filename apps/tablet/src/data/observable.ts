/** A value in the form that React's `useSyncExternalStore` reads. */
export interface Observable<T> {
  get(): T;
  subscribe(listener: () => void): () => void;
}

export function observable<T>(value: T): Observable<T> & { set(next: T): void } {
  const listeners = new Set<() => void>();
  return {
    get: () => value,
    set(next) {
      value = next;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
