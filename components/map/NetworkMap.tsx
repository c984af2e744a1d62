import { useNavigation } from '@react-navigation/native';
import { getElement, type Stop, type Timetable } from '@tukki/transit';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FocusedStatusBar } from '@/components/ui/FocusedStatusBar';
import { IconButton } from '@/components/ui/IconButton';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import type { MapBus } from '@/hooks/map/mapBuses';
import { useMapCamera } from '@/hooks/map/useMapCamera';
import { useMapColours } from '@/hooks/map/useMapColours';
import { useMapNetwork } from '@/hooks/map/useMapNetwork';
import { FontScaleContext, useFontScale } from '@/hooks/useFontScale';
import { usePosition } from '@/hooks/usePosition';

import { createHeightListener } from './heightListener';
import { MAP_MAX_FONT_SCALE } from './layers';
import { LineFilter } from './LineFilter';
import { MapListSheet } from './MapListSheet';
import { MapStatusBanner } from './MapStatusBanner';
import { NearestStopSheet } from './NearestStopSheet';
import { NetworkLayers } from './NetworkLayers';
import { ThemedMap } from './ThemedMap';

/** The full-screen map with its controls. `timetable` must have a stop. */
export function NetworkMap({ timetable }: { timetable: Timetable }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { land } = useMapColours();
  const filterTop = useSafeAreaInsets().top + SPACING.sm;
  const overlayFontScale = Math.min(useFontScale(), MAP_MAX_FONT_SCALE);
  const { position } = usePosition();
  const [lineId, setLineId] = useState<string | null>(null);
  const [topHeight, setTopHeight] = useState(filterTop + MIN_TOUCH_SIZE);
  const [sheetHeight, setSheetHeight] = useState(0);
  const [isListOpen, setIsListOpen] = useState(false);
  const line = (lineId !== null && timetable.linesById.get(lineId)) || null;
  const network = useMapNetwork(timetable, line, position);
  const { bounds, viewport, followSubject, zoomToStops, onViewportChange } = useMapCamera(
    network,
    position,
    topHeight + sheetHeight,
  );

  const openStops = useCallback(
    (stops: Stop[]) => {
      setIsListOpen(false);
      if (stops.length > 1) zoomToStops(stops);
      else navigation.navigate('StopDetail', { stopId: getElement(stops, 0).id });
    },
    [navigation, zoomToStops],
  );
  const openBus = useCallback(
    ({ direction, vehicleId }: MapBus) => {
      setIsListOpen(false);
      const params = { lineId: direction.lineId, directionId: direction.id, vehicleId };
      navigation.navigate('TrackSetup', params);
    },
    [navigation],
  );

  return (
    <View testID="map-screen" style={[styles.screen, { backgroundColor: land }]}>
      <FocusedStatusBar backgroundColour={land} />
      <ThemedMap
        bounds={bounds}
        padding={{ top: topHeight, bottom: sheetHeight }}
        isInteractive
        onViewportChange={onViewportChange}
      >
        <NetworkLayers
          network={network}
          position={position}
          viewport={viewport}
          onStopsPress={openStops}
          onBusPress={openBus}
        />
      </ThemedMap>
      <View
        style={[styles.topControls, { paddingTop: filterTop }]}
        onLayout={createHeightListener(setTopHeight)}
      >
        <FontScaleContext value={overlayFontScale}>
          <LineFilter
            lines={timetable.lines}
            selectedLine={line}
            onChange={(nextLineId) => {
              setLineId(nextLineId);
              followSubject(nextLineId === null ? 'rider' : 'line');
            }}
          />
          <MapStatusBanner lines={network.lines} />
        </FontScaleContext>
      </View>
      <View style={[styles.sideControls, { bottom: sheetHeight + SPACING.lg }]}>
        <IconButton
          icon="list"
          label={t('map.list.open')}
          onPress={() => setIsListOpen(true)}
          style={styles.floating}
        />
        <IconButton
          icon="locate"
          label={t('map.recentre')}
          onPress={() => followSubject('rider')}
          style={styles.floating}
        />
      </View>
      <NearestStopSheet network={network} line={line} onCollapsedHeightChange={setSheetHeight} />
      {isListOpen && (
        <MapListSheet
          network={network}
          position={position}
          onStopPress={(stop) => openStops([stop])}
          onBusPress={openBus}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  topControls: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, pointerEvents: 'box-none' },
  sideControls: {
    position: 'absolute',
    right: SPACING.gutter,
    flexDirection: 'row',
    gap: SPACING.sm,
  },
  floating: { boxShadow: FLOATING_SHADOW },
});
