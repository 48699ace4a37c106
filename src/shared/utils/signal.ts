/** A value passed on to whoever listens at that moment. `listen` gives the way to stop. */
export function signal<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    send: (value: Value) => listeners.forEach((listener) => listener(value)),
    listen(listener: (value: Value) => void): () => void {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
