import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import type { Line, Timetable } from '@tukki/transit';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AirportBanner } from '@/components/airport/AirportBanner';
import { FavouriteList } from '@/components/home/FavouriteList';
import { FavouritesHint } from '@/components/home/FavouritesHint';
import { HomeTitle } from '@/components/home/HomeTitle';
import { LocationPrompt } from '@/components/home/LocationPrompt';
import { ShortcutTiles } from '@/components/home/ShortcutTiles';
import { LineRow } from '@/components/lines/LineRow';
import { ActiveTrackings } from '@/components/tracking/ActiveTrackings';
import { FeedGate } from '@/components/transit/FeedGate';
import { LiveFailureBanner } from '@/components/transit/LiveFailureBanner';
import { NoticeStrip } from '@/components/transit/NoticeStrip';
import { StaleFeedBanner } from '@/components/transit/StaleFeedBanner';
import { UnpublishedTimetable } from '@/components/transit/UnpublishedTimetable';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Skeleton } from '@/components/ui/Skeleton';
import { SPACING } from '@/constants/theme';
import { useFavouriteLines } from '@/hooks/useFavouriteLines';
import { useFeedRefreshControl } from '@/hooks/useFeedRefreshControl';

function Home({ timetable }: { timetable: Timetable }): ReactElement {
  const { t } = useTranslation();
  const { favouriteLines, otherLines } = useFavouriteLines(timetable);
  const hasLines = timetable.lines.length > 0;
  const hasFavourites = favouriteLines.length > 0;

  const refreshControlProps = useFeedRefreshControl();
  const listRef = useRef<FlashListRef<Line>>(null);
  const isMotionReduced = useReducedMotion();
  useScrollToTop(listRef);

  // A starred line leaves its row for the top of the screen, so the screen follows it.
  const newestFavouriteId = favouriteLines[0]?.id;
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: !isMotionReduced });
  }, [newestFavouriteId, isMotionReduced]);

  const header = (
    <View style={styles.header}>
      <HomeTitle stops={timetable.stops} />
      <StaleFeedBanner />
      {hasFavourites && <LiveFailureBanner />}
      {hasLines && <LocationPrompt />}
      <ActiveTrackings />
      {hasLines && <SectionTitle title={t('home.favourites')} />}
      {hasFavourites ? (
        <FavouriteList timetable={timetable} lines={favouriteLines} />
      ) : (
        hasLines && <FavouritesHint />
      )}
      <AirportBanner />
      <NoticeStrip />
      <ShortcutTiles />
      {otherLines.length > 0 && (
        <SectionTitle title={t(hasFavourites ? 'home.otherLines' : 'home.allLines')} />
      )}
      {!hasLines && <UnpublishedTimetable />}
    </View>
  );

  return (
    <Screen isScrollable={false}>
      <ScreenList
        {...refreshControlProps}
        ref={listRef}
        data={otherLines}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <LineRow
            timetable={timetable}
            line={item}
            isFirst={index === 0}
            isLast={index === otherLines.length - 1}
          />
        )}
      />
    </Screen>
  );
}

export function HomeScreen(): ReactElement {
  return (
    <FeedGate header={<HomeTitle />} skeleton={<Skeleton rowCounts={[2, 6]} />}>
      {({ timetable }) => <Home timetable={timetable} />}
    </FeedGate>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
});
