import { getTextColour } from '@tukki/transit';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { RowContainer } from '@/components/ui/RowContainer';
import { RowText, type RowTextProps } from '@/components/ui/RowText';
import { RADII, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useFontScale';
import { useTheme } from '@/hooks/useTheme';
import { joinDetails, joinSpoken } from '@/locales/text';

/** `highlight` is the rider's stop; `plannedBus` is a bus that only the timetable locates. */
type RailMarker = 'stop' | 'highlight' | 'bus' | 'plannedBus';

interface RailProps {
  lineColour: string;
  marker?: RailMarker;
  isFirst?: boolean;
  isLast?: boolean;
}

function Rail({ lineColour, marker = 'stop', isFirst, isLast }: RailProps): ReactElement {
  const { colours } = useTheme();
  const markerStyles = {
    stop: [styles.stop, { backgroundColor: colours.surface, borderColor: lineColour }],
    highlight: [styles.highlight, { backgroundColor: colours.accent, borderColor: colours.text }],
    bus: [styles.bus, { backgroundColor: lineColour, borderColor: colours.surface }],
    plannedBus: [
      styles.bus,
      { backgroundColor: colours.surfaceMuted, borderColor: colours.surface },
    ],
  };
  return (
    <View style={styles.rail}>
      <View style={[styles.track, !isFirst && { backgroundColor: lineColour }]} />
      <View style={[styles.marker, markerStyles[marker]]}>
        {marker === 'plannedBus' && <Icon name="bus-outline" size={14} colour="textSecondary" />}
        {marker === 'bus' && (
          <Icon name="bus" size={14} style={{ color: getTextColour(lineColour) }} />
        )}
      </View>
      <View style={[styles.track, !isLast && { backgroundColor: lineColour }]} />
    </View>
  );
}

interface StopRailRowProps extends RailProps, RowTextProps {
  /** Not a control. It moves below the text when the text is large. */
  trailing?: ReactNode;
  /** Defaults to the title and the subtitle. */
  spokenLabel?: string;
  onPress?: () => void;
}

/** One stop or bus on a rail in the line's colour. Stack the rows without a gap. */
export function StopRailRow({
  title,
  subtitle,
  trailing,
  spokenLabel = joinSpoken(title, subtitle),
  onPress,
  ...railProps
}: StopRailRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const isBus = railProps.marker === 'bus' || railProps.marker === 'plannedBus';
  return (
    <RowContainer
      label={spokenLabel}
      onPress={onPress}
      style={[styles.row, isBus && !onPress && styles.compactRow]}
    >
      <Rail {...railProps} />
      <View
        style={[styles.content, isBus && styles.busContent, isLargeText && styles.stackedContent]}
      >
        <View style={!isLargeText && styles.text}>
          {isBus ? (
            <AppText variant="caption" colour="textSecondary">
              {joinDetails(title, subtitle)}
            </AppText>
          ) : (
            <RowText title={title} subtitle={subtitle} />
          )}
        </View>
        {trailing}
      </View>
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.lg },
  compactRow: { minHeight: 0 },
  rail: { width: 28, alignItems: 'center' },
  track: { flex: 1, width: 4 },
  marker: {
    zIndex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: -1,
    borderRadius: RADII.round,
  },
  stop: { width: 16, height: 16, borderWidth: 4 },
  highlight: { width: 22, height: 22, borderWidth: 4 },
  bus: { width: 28, height: 28, borderWidth: 2 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  busContent: { paddingVertical: SPACING.xs },
  stackedContent: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  text: { flex: 1 },
});
