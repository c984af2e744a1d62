import { useNavigation } from '@react-navigation/native';
import type { Line, StopCall } from '@tukki/transit';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Countdown } from '@/components/transit/Countdown';
import { LineBadge } from '@/components/transit/LineBadge';
import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { memoByValue } from '@/components/ui/memoByValue';
import { SPACING } from '@/constants/theme';
import { useLeaveAdvice } from '@/hooks/departure/useLeaveAdvice';
import type { MapNetwork } from '@/hooks/map/useMapNetwork';
import { getRemainingWalkMinutes } from '@/hooks/remainingWalk';
import { useFormatter } from '@/hooks/useFormatter';
import { joinSpoken } from '@/locales/text';
import type { DepartureLabel } from '@/models/departureLabel';

import { LocationBanner } from './LocationBanner';
import { MapSheet } from './MapSheet';
import { NearestStopHeader } from './NearestStopHeader';

interface DepartureRowProps extends Pick<StopCall, 'line' | 'direction'> {
  label: DepartureLabel;
  advice: string | null;
}

const DepartureRow = memoByValue(function DepartureRow({
  line,
  direction,
  label,
  advice,
}: DepartureRowProps): ReactElement {
  const navigation = useNavigation();
  const { formatHeadsign } = useFormatter();
  return (
    <ListRow
      title={formatHeadsign(direction)}
      subtitle={advice}
      spokenLabel={joinSpoken(label.spokenText, advice)}
      leading={<LineBadge line={line} />}
      trailing={<Countdown label={label} />}
      onPress={() =>
        navigation.navigate('LineDetail', { lineId: line.id, directionId: direction.id })
      }
      style={styles.row}
    />
  );
});

interface NearestStopSheetProps {
  network: MapNetwork;
  line: Line | null;
  onCollapsedHeightChange: (height: number) => void;
}

/** The nearest stop and its departures, or the reason why it is unknown. */
export function NearestStopSheet({
  network: { timetable, walk, departures, featuredDepartures, nowMs },
  line,
  onCollapsedHeightChange,
}: NearestStopSheetProps): ReactElement {
  const { t } = useTranslation();
  const { getDepartureLabel } = useFormatter();
  const getLeaveAdvice = useLeaveAdvice(timetable, nowMs);
  const hasWalk = getRemainingWalkMinutes(walk) !== null;

  const renderContent = (isExpanded: boolean): ReactElement | ReactElement[] => {
    if (!walk) {
      return (
        <View style={styles.banner}>
          <LocationBanner />
        </View>
      );
    }
    if (departures.length === 0) {
      return (
        <AppText colour="textSecondary" style={styles.message}>
          {t('map.noDepartures')}
        </AppText>
      );
    }
    return (isExpanded ? departures : featuredDepartures).map((departure, index) => (
      <Fragment key={`${departure.direction.id}:${departure.stopIndex}`}>
        {index > 0 && <Divider />}
        <DepartureRow
          line={departure.line}
          direction={departure.direction}
          label={getDepartureLabel(departure, nowMs)}
          advice={hasWalk ? getLeaveAdvice(departure) : null}
        />
      </Fragment>
    ));
  };

  return (
    <MapSheet
      hasMoreContent={departures.length > featuredDepartures.length}
      onCollapsedHeightChange={onCollapsedHeightChange}
      header={walk && <NearestStopHeader walk={walk} line={line} />}
    >
      {renderContent}
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0, paddingVertical: SPACING.sm },
  banner: { paddingBottom: SPACING.md },
  message: { paddingVertical: SPACING.md },
});
