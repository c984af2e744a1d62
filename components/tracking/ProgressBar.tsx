import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { IconCircle } from '../ui/IconCircle';

const BAR_HEIGHT = 6;

/** A bus on its way along a bar, on the hero colour. `progress` runs from 0 to 1. */
export function ProgressBar({ progress }: { progress: number }): ReactElement {
  const { colours } = useTheme();
  return (
    <View aria-hidden style={styles.row}>
      <View style={[styles.track, { backgroundColor: colours.heroOverlay }]} />
      <View style={[styles.fill, { flexGrow: progress, backgroundColor: colours.accent }]} />
      <IconCircle name="bus" tone="accent" size={28} />
      <View style={{ flexGrow: 1 - progress }} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  track: { position: 'absolute', left: 0, right: 0, height: BAR_HEIGHT, borderRadius: RADII.round },
  // The fill reaches under the round marker, so that no gap shows between them.
  fill: {
    width: BAR_HEIGHT,
    height: BAR_HEIGHT,
    marginRight: -BAR_HEIGHT,
    borderRadius: RADII.round,
  },
});
