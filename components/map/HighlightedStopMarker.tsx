import type { Stop } from '@tukki/transit';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { RADII, SPACING } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';

import { MAP_LAYERS, MAP_MAX_FONT_SCALE } from './layers';

const CALLOUT_HEIGHT = 28;

interface HighlightedStopMarkerProps {
  stop: Stop;
  spokenLabel: string;
  /** Shown above the stop: "260 m · 4 min". */
  walkText?: string;
  onPress?: (stops: Stop[]) => void;
}

export const HighlightedStopMarker = memo(function HighlightedStopMarker({
  stop,
  spokenLabel,
  walkText,
  onPress,
}: HighlightedStopMarkerProps): ReactElement {
  const { Marker } = useServices().map;
  const { colours, isDark } = useTheme();
  const foreground = isDark ? 'onAccent' : 'onHero';

  return (
    <Marker
      position={stop}
      zIndex={MAP_LAYERS.highlightedStop}
      accessibilityLabel={spokenLabel}
      onPress={onPress && (() => onPress([stop]))}
    >
      <View style={[styles.frame, walkText !== undefined && styles.calloutFrame]}>
        {walkText !== undefined && (
          <View style={[styles.callout, { backgroundColor: isDark ? colours.text : colours.hero }]}>
            <Icon name="walk" size={15} colour={foreground} />
            <AppText variant="label" colour={foreground} maxScale={MAP_MAX_FONT_SCALE}>
              {walkText}
            </AppText>
          </View>
        )}
        <View style={styles.target}>
          <View style={[styles.halo, { backgroundColor: colours.accent }]} />
          <View
            style={[styles.dot, { backgroundColor: colours.accent, borderColor: colours.hero }]}
          />
        </View>
      </View>
    </Marker>
  );
});

const styles = StyleSheet.create({
  frame: { alignItems: 'center' },
  // Balances the callout above, so that the dot stays at the marker's centre.
  calloutFrame: { paddingBottom: CALLOUT_HEIGHT },
  callout: {
    height: CALLOUT_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.md,
    borderRadius: RADII.round,
  },
  target: { width: 52, height: 52, alignItems: 'center', justifyContent: 'center' },
  halo: { ...StyleSheet.absoluteFill, opacity: 0.32, borderRadius: RADII.round },
  dot: { width: 28, height: 28, borderWidth: 4, borderRadius: RADII.round },
});
