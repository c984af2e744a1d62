import type { LiveActivityContent } from '@tukki/transit';

import type { EndMessage, NotificationMessage, UpdateMessage } from '../messages';

/** 1,793,613,600 in epoch seconds. */
export const NOW_MS = Date.parse('2026-11-02T10:00:00Z');

const RECIPIENT = { token: 'a1b2', trackingId: 'tracking-1' };

export const CONTENT: LiveActivityContent = {
  props: {
    trackingId: 'tracking-1',
    lineShortName: 'L1',
    lineColour: '#0B7A4B',
    lineTextColour: '#FFFFFF',
    headsignLabel: 'To Arena',
    stopName: 'Village',
    countdownValue: '5',
    countdownUnit: 'min',
    sourceLabel: 'Live',
    isLive: true,
    progress: 0.5,
    staleValue: '10:05',
    staleLabel: 'Scheduled time',
  },
  staleAtMs: NOW_MS + 180_000,
  ongoingText: { title: 'L1 · To Arena', body: '10:05 at Village · Live' },
};

export const ALERT: NotificationMessage = {
  ...RECIPIENT,
  kind: 'alert',
  text: { title: 'L1 arrives in 5 min', body: 'Head to Village.' },
  expiresAtMs: NOW_MS + 300_000,
};

export const UPDATE: UpdateMessage = {
  ...RECIPIENT,
  kind: 'update',
  content: CONTENT,
  isUrgent: false,
};

export const END: EndMessage = { ...RECIPIENT, kind: 'end', final: null };
