import { useNavigation } from '@react-navigation/native';
import {
  formatClockTime,
  getClockMinutesBetween,
  getStop,
  type LegDetail,
  type LegStop,
  type Timetable,
} from '@tukki/transit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Countdown } from '@/components/transit/Countdown';
import { LineBadge } from '@/components/transit/LineBadge';
import { SourceTag } from '@/components/transit/SourceTag';
import { StopRailRow } from '@/components/transit/StopRail';
import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { joinDetails, joinSpoken } from '@/locales/text';

interface LegCardProps {
  timetable: Timetable;
  leg: LegDetail;
  nowMs: number;
}

/** One ride: its line, then its stops from where to get on to where to get off. */
export function LegCard({ timetable, leg, nowMs }: LegCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatHeadsign, formatSpokenDirection, getDepartureLabel, getName } = useFormatter();
  const { call, stops, departure, nextPassage } = leg;
  const { line, direction } = call;
  const label = departure && getDepartureLabel(departure, nowMs);
  const status = label ? null : t(nextPassage ? 'departure.trip.departed' : 'departure.trip.ended');
  const timeColour = nextPassage?.source === 'live' ? 'live' : 'text';

  const renderStop = (stop: LegStop, index: number): ReactElement => {
    const { stopId, timeMs, plannedTimeMs, isPassed } = stop;
    const isFirst = index === 0;
    const isLast = index === stops.length - 1;
    const name = getName(getStop(timetable, stopId));
    // The time at which a bus passed a stop is unknown; its planned time could mislead.
    const time = timeMs === null || isPassed ? null : formatClockTime(timeMs);
    const isOffPlan =
      timeMs !== null &&
      plannedTimeMs !== null &&
      getClockMinutesBetween(plannedTimeMs, timeMs) !== 0;
    const subtitle = joinDetails(
      isFirst && !isPassed && t('departure.trip.getOn'),
      isLast && t('departure.trip.getOff'),
      (isFirst || isLast) &&
        isOffPlan &&
        t('transit.planned', { time: formatClockTime(plannedTimeMs) }),
    );
    return (
      <StopRailRow
        key={index}
        lineColour={line.colour}
        marker={isLast ? 'highlight' : 'stop'}
        isFirst={isFirst}
        isLast={isLast}
        title={name}
        subtitle={subtitle}
        spokenLabel={joinSpoken(name, time, subtitle)}
        trailing={
          time && (
            <AppText variant={isFirst || isLast ? 'row' : 'caption'} colour={timeColour}>
              {time}
            </AppText>
          )
        }
        onPress={() => navigation.navigate('StopDetail', { stopId })}
      />
    );
  };

  return (
    <Card>
      <ListRow
        title={formatHeadsign(direction)}
        subtitle={status ?? line.name}
        spokenLabel={label?.spokenText ?? joinSpoken(formatSpokenDirection(call), status)}
        leading={<LineBadge line={line} size="large" />}
        trailing={
          label ? (
            <Countdown label={label} />
          ) : (
            nextPassage && <SourceTag source={nextPassage.source} />
          )
        }
        onPress={() =>
          navigation.navigate('LineDetail', { lineId: line.id, directionId: direction.id })
        }
      />
      <Divider />
      <View style={styles.stops}>{stops.map(renderStop)}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  stops: { paddingVertical: SPACING.sm },
});
