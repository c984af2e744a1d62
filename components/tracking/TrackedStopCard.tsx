import { useNavigation } from '@react-navigation/native';
import { isPositionFresh, type Timetable } from '@tukki/transit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TrackingView } from '@/hooks/tracking/useTrackingView';
import { useFormatter } from '@/hooks/useFormatter';
import { usePosition } from '@/hooks/usePosition';
import { joinDetails, joinSpoken } from '@/locales/text';

import { RouteMap } from '../map/RouteMap';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

interface TrackedStopCardProps {
  timetable: Timetable;
  view: TrackingView;
}

export function TrackedStopCard({ timetable, view }: TrackedStopCardProps): ReactElement {
  const { t } = useTranslation();
  const { getName, getDepartureLabel } = useFormatter();
  const navigation = useNavigation();
  const { position } = usePosition();
  const { call, stop, departure, nowMs } = view;
  const label = departure && getDepartureLabel(departure, nowMs);
  const vehicle = departure?.vehicle;
  const subtitle = joinDetails(
    t('tracking.yourStop'),
    label?.plannedText?.toLowerCase(),
    label?.isLast && t('transit.last').toLowerCase(),
  );

  return (
    <Card>
      <View style={styles.map}>
        <RouteMap
          timetable={timetable}
          {...call}
          vehicle={vehicle && isPositionFresh(vehicle, nowMs) ? vehicle : null}
          position={position}
        />
      </View>
      <ListRow
        title={getName(stop)}
        subtitle={subtitle}
        spokenLabel={joinSpoken(getName(stop), label?.clockTime, subtitle)}
        trailing={
          label && (
            <AppText variant="section" colour={label.source === 'live' ? 'live' : 'text'}>
              {label.clockTime}
            </AppText>
          )
        }
        onPress={() => navigation.navigate('StopDetail', { stopId: stop.id })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The native map would take the drags that scroll the screen.
  map: { height: 190, overflow: 'hidden', pointerEvents: 'none' },
});
