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

import { MAP_LAYERS, MAP_MAX_FONT_SCALE } from './layers';

/** The `navigate` glyph points north-east. */
const ARROW_GLYPH_DEGREES = 45;

function BusPill({ line, headingDegrees }: MapBus): ReactElement {
  const { markerOutline } = useMapColours();
  const color = getTextColour(line.colour);
  return (
    <View style={[styles.pill, { backgroundColor: line.colour, borderColor: markerOutline }]}>
      <Icon name="bus" size={14} style={{ color }} />
      <AppText
        variant="label"
        maxScale={MAP_MAX_FONT_SCALE}
        numberOfLines={1}
        style={[styles.name, { color }]}
      >
        {line.shortName}
      </AppText>
      {headingDegrees !== null && (
        <View style={{ transform: [{ rotate: `${headingDegrees - ARROW_GLYPH_DEGREES}deg` }] }}>
          <Icon name="navigate" size={12} style={{ color }} />
        </View>
      )}
    </View>
  );
}

function BusDot({ line }: MapBus): ReactElement {
  const { markerOutline } = useMapColours();
  return (
    <View
      style={[
        styles.pill,
        styles.dot,
        { backgroundColor: line.colour, borderColor: markerOutline },
      ]}
    >
      <Icon name="bus" size={12} style={{ color: getTextColour(line.colour) }} />
    </View>
  );
}

interface BusMarkerProps {
  bus: MapBus;
  /** Leaves out the line's name and the heading, for a map that is zoomed out. */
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
  // Buses gather at a terminus, and would hide it for as long as they wait.
  const isBelowStops = isCompact || bus.stopIndex === 0;

  return (
    <Marker
      position={bus.position}
      zIndex={isBelowStops ? MAP_LAYERS.loweredBus : MAP_LAYERS.bus}
      accessibilityLabel={t('map.bus', { direction: formatSpokenDirection(bus) })}
      onPress={onPress && (() => onPress(bus))}
    >
      <View style={styles.frame}>{isCompact ? <BusDot {...bus} /> : <BusPill {...bus} />}</View>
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
  dot: { width: 24, height: 24, paddingHorizontal: 0 },
  name: { maxWidth: 72 },
});
