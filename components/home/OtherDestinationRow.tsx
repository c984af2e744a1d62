import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SourceTag } from '@/components/transit/SourceTag';
import { AppText } from '@/components/ui/AppText';
import { IconLabel } from '@/components/ui/IconLabel';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import type { FavouriteDestination } from '@/hooks/useFavouriteDepartures';
import { useTheme } from '@/hooks/useTheme';

interface OtherDestinationRowProps {
  destination: FavouriteDestination;
  onPress: () => void;
}

/** The next departure of a favourite line towards another destination, from the same stop. */
export function OtherDestinationRow({
  destination,
  onPress,
}: OtherDestinationRowProps): ReactElement {
  const { colours } = useTheme();
  const { day, value, unit, source, spokenText } = destination.label;
  return (
    <Touchable
      label={spokenText}
      onPress={onPress}
      style={[styles.row, { backgroundColor: colours.surfaceMuted }]}
    >
      <IconLabel icon="swap-horizontal" colour="text" style={styles.headsign}>
        {destination.headsignText}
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
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  headsign: { flexShrink: 1 },
  time: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});
