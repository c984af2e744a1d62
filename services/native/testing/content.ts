import type { LiveActivityContent } from '@tukki/transit';

export const CONTENT = {
  props: { trackingId: 't1', countdownValue: '5' },
  staleAtMs: 180_000,
  ongoingText: { title: 'L1 · To Arena', body: '10:10 at Stop S2 · Live' },
} as LiveActivityContent;
