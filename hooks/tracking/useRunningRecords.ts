import { useShallow } from 'zustand/react/shallow';

import { isRunning, useTrackingStore, type TrackingRecord } from '@/stores/tracking/trackingStore';

export function useRunningRecords(): TrackingRecord[] {
  return useTrackingStore(useShallow(({ records }) => records.filter(isRunning)));
}
