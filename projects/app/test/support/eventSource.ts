export function createEventSource() {
  const handlers = new Set();
  return {
    subscribe(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    emit: (...values) => [...handlers].forEach((handler) => handler(...values)),
  };
}
