import type { Notice } from '../records';

export function getValidNotices(notices: readonly Notice[], nowMs: number): Notice[] {
  return notices.filter(({ validUntil }) => Date.parse(validUntil) > nowMs);
}

/** Returns the notices that name at least one of `lineIds`. */
export function getLineNotices(notices: readonly Notice[], lineIds: readonly string[]): Notice[] {
  return notices.filter((notice) => notice.lineIds.some((lineId) => lineIds.includes(lineId)));
}
