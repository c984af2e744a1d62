import type { Coordinates } from '@tukki/transit';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/theme';
import { useMapColours } from '@/hooks/map/useMapColours';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';

import { MAP_LAYERS } from './layers';

interface RiderPositionProps {
  position: Coordinates;
  /** The end of a dotted line from the rider; null when there is no stop within walking distance. */
  destination: Coordinates | null;
}

export const RiderPosition = memo(function RiderPosition({
  position,
  destination,
}: RiderPositionProps): ReactElement {
  const { t } = useTranslation();
  const { Marker, Polyline } = useServices().map;
  const { colours } = useTheme();
  const { riderPosition, markerOutline } = useMapColours();

  return (
    <>
      {destination && (
        <Polyline
          points={[position, destination]}
          colour={colours.text}
          width={4}
          zIndex={MAP_LAYERS.walk}
          isDotted
        />
      )}
      <Marker
        position={position}
        zIndex={MAP_LAYERS.riderPosition}
        accessibilityLabel={t('map.riderPosition')}
      >
        <View style={styles.frame}>
          <View style={[styles.halo, { backgroundColor: riderPosition }]} />
          <View
            style={[styles.dot, { backgroundColor: riderPosition, borderColor: markerOutline }]}
          />
        </View>
      </Marker>
    </>
  );
});

const styles = StyleSheet.create({
  frame: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center' },
  halo: { ...StyleSheet.absoluteFill, opacity: 0.2, borderRadius: RADII.round },
  dot: { width: 20, height: 20, borderWidth: 3, borderRadius: RADII.round },
});
