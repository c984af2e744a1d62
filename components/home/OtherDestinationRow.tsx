import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SourceTag } from '@/components/transit/SourceTag';
import { AppText } from '@/components/ui/AppText';
import { IconLabel } from '@/components/ui/IconLabel';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import type { FavouriteDestination } from '@/hooks/useFavouriteDepartures';
import { useIsLargeText } from '@/hooks/useFontScale';
import { useTheme } from '@/hooks/useTheme';
import { joinDetails, joinSpoken } from '@/locales/text';

interface OtherDestinationRowProps {
  destination: FavouriteDestination;
  isOriginShown: boolean;
  onPress: () => void;
}

/** The next departure of a favourite line towards another destination. */
export function OtherDestinationRow({
  destination,
  isOriginShown,
  onPress,
}: OtherDestinationRowProps): ReactElement {
  const { colours } = useTheme();
  const isLargeText = useIsLargeText();
  const { day, value, unit, source, spokenText } = destination.label;
  const originText = isOriginShown && destination.originText;
  return (
    <Touchable
      label={joinSpoken(spokenText, originText)}
      onPress={onPress}
      style={[styles.row, isLargeText && styles.stacked, { backgroundColor: colours.surfaceMuted }]}
    >
      <IconLabel icon="swap-horizontal" colour="text" style={styles.headsign}>
        {joinDetails(destination.headsignText, originText)}
      </IconLabel>
      <View style={styles.time}>
        <AppText variant="label" colour={source === 'live' ? 'live' : 'text'}>
          {[day, value, unit].filter(Boolean).join(' ')}
        </AppText>
        <SourceTag source={source} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  headsign: { flexShrink: 1 },
  time: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});
