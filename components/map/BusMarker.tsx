import { getTextColour } from '@tukki/transit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { memoByValue } from '@/components/ui/memoByValue';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import type { MapBus } from '@/hooks/map/mapBuses';
import { useMapColours } from '@/hooks/map/useMapColours';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';

import { MAP_LAYERS, MARKER_MAX_FONT_SCALE } from './layers';

/** The `navigate` glyph points north-east. */
const ARROW_GLYPH_DEGREES = 45;

interface BusMarkerProps {
  bus: MapBus;
  /** Leaves out the line's name and goes under the stops, for a map that is zoomed out. */
  isCompact?: boolean;
  onPress?: (bus: MapBus) => void;
}

export const BusMarker = memoByValue(function BusMarker({
  bus,
  isCompact,
  onPress,
}: BusMarkerProps): ReactElement {
  const { t } = useTranslation();
  const { Marker } = useServices().map;
  const { formatSpokenDirection } = useFormatter();
  const { markerOutline } = useMapColours();
  const { line, position, headingDegrees } = bus;
  const color = getTextColour(line.colour);

  return (
    <Marker
      position={position}
      zIndex={isCompact ? MAP_LAYERS.compactBus : MAP_LAYERS.bus}
      accessibilityLabel={t('map.bus', { direction: formatSpokenDirection(bus) })}
      onPress={onPress && (() => onPress(bus))}
    >
      <View style={styles.frame}>
        <View
          style={[
            styles.pill,
            isCompact && styles.compact,
            { backgroundColor: line.colour, borderColor: markerOutline },
          ]}
        >
          {(!isCompact || headingDegrees === null) && (
            <Icon name="bus" size={isCompact ? 11 : 14} style={{ color }} />
          )}
          {!isCompact && (
            <AppText
              variant="label"
              maxScale={MARKER_MAX_FONT_SCALE}
              numberOfLines={1}
              style={[styles.name, { color }]}
            >
              {line.shortName}
            </AppText>
          )}
          {headingDegrees !== null && (
            <View style={{ transform: [{ rotate: `${headingDegrees - ARROW_GLYPH_DEGREES}deg` }] }}>
              <Icon name="navigate" size={12} style={{ color }} />
            </View>
          )}
        </View>
      </View>
    </Marker>
  );
});

const styles = StyleSheet.create({
  frame: {
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
  },
  pill: {
    height: 30,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderWidth: 2,
    borderRadius: RADII.round,
  },
  compact: { width: 22, height: 22, paddingHorizontal: 0 },
  name: { maxWidth: 72 },
});
