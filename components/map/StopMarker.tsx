import type { Stop } from '@tukki/transit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { memoByValue } from '@/components/ui/memoByValue';
import { MIN_TOUCH_SIZE, RADII } from '@/constants/theme';
import type { StopCluster } from '@/hooks/map/clusterStops';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';

import { MAP_LAYERS, MAP_MAX_FONT_SCALE } from './layers';
import { MARKER_NAME_HEIGHT, MarkerName } from './MarkerName';

interface StopMarkerProps extends StopCluster {
  onPress?: (stops: Stop[]) => void;
}

/** One stop, or the number of stops that are too close to tell apart. */
export const StopMarker = memoByValue(function StopMarker({
  anchor,
  stops,
  hasRoomForLabel,
  onPress,
}: StopMarkerProps): ReactElement {
  const { t } = useTranslation();
  const { Marker } = useServices().map;
  const { colours } = useTheme();
  const name = useFormatter().getName(anchor);
  const isCluster = stops.length > 1;
  const hasName = hasRoomForLabel && !isCluster;

  return (
    <Marker
      position={anchor}
      zIndex={MAP_LAYERS.stop}
      accessibilityLabel={
        isCluster ? t('map.cluster', { stopCount: stops.length, name }) : t('map.stop', { name })
      }
      onPress={onPress && (() => onPress(stops))}
    >
      <View style={[styles.frame, hasName && styles.namedFrame]}>
        <View
          style={[
            styles.dot,
            isCluster && styles.cluster,
            { backgroundColor: colours.surface, borderColor: colours.text },
          ]}
        >
          {isCluster && (
            <AppText variant="tag" maxScale={MAP_MAX_FONT_SCALE}>
              {stops.length}
            </AppText>
          )}
        </View>
        {hasName && <MarkerName name={name} />}
      </View>
    </Marker>
  );
});

const styles = StyleSheet.create({
  frame: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Balances the name below, so that the dot stays at the marker's centre.
  namedFrame: { paddingTop: MARKER_NAME_HEIGHT },
  dot: {
    minWidth: 18,
    height: 18,
    marginVertical: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: RADII.round,
  },
  cluster: { minWidth: 28, height: 28, paddingHorizontal: 4, borderWidth: 2.5 },
});
