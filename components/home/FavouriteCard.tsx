import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FavouriteButton } from '@/components/lines/FavouriteButton';
import { Countdown } from '@/components/transit/Countdown';
import { LineBadge } from '@/components/transit/LineBadge';
import { Card, Divider } from '@/components/ui/Card';
import { IconLabel } from '@/components/ui/IconLabel';
import { ListRow } from '@/components/ui/ListRow';
import { memoByValue } from '@/components/ui/memoByValue';
import { SPACING } from '@/constants/theme';
import type { FavouriteDepartures } from '@/hooks/useFavouriteDepartures';
import { joinSpoken } from '@/locales/text';

import { OtherDestinationRow } from './OtherDestinationRow';

export const FavouriteCard = memoByValue(function FavouriteCard({
  line,
  destinations,
  adviceText,
  isWalkAdvice,
}: FavouriteDepartures): ReactElement {
  const navigation = useNavigation();
  const [next, ...otherDestinations] = destinations;
  const openLine = (directionId?: string): void =>
    navigation.navigate('LineDetail', { lineId: line.id, directionId });

  return (
    <Card>
      <ListRow
        leading={<LineBadge line={line} size="large" />}
        title={next?.headsignText ?? line.name}
        subtitle={next?.originText}
        trailing={next && <Countdown label={next.label} />}
        spokenLabel={joinSpoken(next?.label.spokenText ?? line.name, next?.originText)}
        onPress={() => openLine(next?.directionId)}
      />
      <Divider />
      <View style={styles.advice}>
        <IconLabel icon={isWalkAdvice ? 'walk' : 'time-outline'} style={styles.adviceText}>
          {adviceText}
        </IconLabel>
        <FavouriteButton line={line} />
      </View>
      {otherDestinations.map((destination) => (
        <OtherDestinationRow
          key={destination.key}
          destination={destination}
          isOriginShown={destination.originText !== next?.originText}
          onPress={() => openLine(destination.directionId)}
        />
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  advice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  adviceText: { flex: 1, paddingVertical: SPACING.sm },
});
