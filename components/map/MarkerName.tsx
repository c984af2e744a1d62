import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useMapColours } from '@/hooks/map/useMapColours';

import { MAP_MAX_FONT_SCALE } from './layers';

export const MARKER_NAME_HEIGHT = 22;

/** A stop's name, on a plate that keeps it legible over routes. */
export function MarkerName({ name }: { name: string }): ReactElement {
  const { namePlate } = useMapColours();
  return (
    <View style={styles.frame}>
      <View style={[styles.plate, { backgroundColor: namePlate }]}>
        <AppText variant="tag" maxScale={MAP_MAX_FONT_SCALE} numberOfLines={1}>
          {name}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: MARKER_NAME_HEIGHT, maxWidth: 160 },
  plate: { paddingHorizontal: 6, paddingVertical: 1, borderRadius: 8 },
});
