import { MS_PER_SECOND } from '@tukki/transit';
import { createStore } from 'zustand';

/** `offsetMs` is server time minus phone time; null until a response has been seen. */
export const serverClock = createStore<{ offsetMs: number | null }>(() => ({ offsetMs: null }));

export function getServerNowMs(): number {
  return Date.now() + (serverClock.getState().offsetMs ?? 0);
}

/**
 * Corrects the offset from a response's `Date` header. `sentAtMs` and `receivedAtMs` are phone time.
 *
 * The header is truncated to seconds and written at some point of the round trip, so it only bounds
 * the offset. The lowest upper bound is kept: countdowns round up, and a clock that ran one second
 * behind would show "4 min" for a bus that leaves in three.
 */
export function recordServerDate(dateHeader: string, sentAtMs: number, receivedAtMs: number): void {
  const dateMs = Date.parse(dateHeader);
  if (Number.isNaN(dateMs)) return;

  const minOffsetMs = dateMs - receivedAtMs;
  const maxOffsetMs = dateMs + MS_PER_SECOND - 1 - sentAtMs;
  const { offsetMs } = serverClock.getState();
  if (offsetMs === null || offsetMs < minOffsetMs || offsetMs > maxOffsetMs) {
    serverClock.setState({ offsetMs: maxOffsetMs });
  }
}
