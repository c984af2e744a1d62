import type { Unsubscribe } from '@/services/notifications';

interface TapEmitter<T> {
  emit: (value: T) => void;
  addListener: (listener: (value: T) => void) => Unsubscribe;
}

/** Keeps the last tap that had no listener for the next one, as the system does on a cold start. */
export function createTapEmitter<T>(): TapEmitter<T> {
  const listeners = new Set<(value: T) => void>();
  let unhandledValue: T | null = null;

  function emit(value: T): void {
    unhandledValue = listeners.size === 0 ? value : null;
    listeners.forEach((listener) => listener(value));
  }

  return {
    emit,
    addListener(listener) {
      listeners.add(listener);
      if (unhandledValue !== null) emit(unhandledValue);
      return () => listeners.delete(listener);
    },
  };
}
