import { type Coordinates, getCallStopId, getStop, getWalk, type Stop } from '@tukki/transit';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LineBadge } from '@/components/transit/LineBadge';
import { SourceTag } from '@/components/transit/SourceTag';
import { CardSegment } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenList } from '@/components/ui/ScreenList';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/theme';
import type { MapBus } from '@/hooks/map/mapBuses';
import type { MapNetwork } from '@/hooks/map/useMapNetwork';
import { useFormatter } from '@/hooks/useFormatter';
import { usePlatformText } from '@/hooks/usePlatformText';
import { joinDetails, joinSpoken } from '@/locales/text';

interface MapListSheetProps {
  network: MapNetwork;
  position: Coordinates | null;
  onStopPress: (stop: Stop) => void;
  onBusPress: (bus: MapBus) => void;
  onClose: () => void;
}

function StopList({
  network: { timetable, stops },
  position,
  onStopPress,
}: MapListSheetProps): ReactElement {
  const { formatWalk, getName } = useFormatter();
  const getPlatformText = usePlatformText(timetable);
  const items = useMemo(
    () =>
      stops
        .map((stop) => ({ stop, name: getName(stop), walk: position && getWalk(position, stop) }))
        .sort((first, second) =>
          first.walk && second.walk
            ? first.walk.distanceMeters - second.walk.distanceMeters
            : first.name.localeCompare(second.name),
        ),
    [stops, position, getName],
  );
  return (
    <ScreenList
      data={items}
      keyExtractor={({ stop }) => stop.id}
      renderItem={({ item: { stop, name, walk }, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          <ListRow
            title={name}
            subtitle={joinDetails(walk && formatWalk(walk), getPlatformText(stop))}
            leading={<IconCircle name="bus" />}
            hasChevron
            onPress={() => onStopPress(stop)}
          />
        </CardSegment>
      )}
    />
  );
}

function BusList({ network: { timetable, buses }, onBusPress }: MapListSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatHeadsign, formatSpokenDirection, getName } = useFormatter();
  const sortedBuses = timetable.lines.flatMap((line) => buses.filter((bus) => bus.line === line));
  return (
    <ScreenList
      data={sortedBuses}
      keyExtractor={({ vehicleId }) => vehicleId}
      ListEmptyComponent={
        <EmptyState icon="bus" title={t('map.list.noBus')} message={t('map.list.noBusMessage')} />
      }
      renderItem={({ item: bus, index }) => {
        const subtitle = t(bus.stopIndex === 0 ? 'map.list.waitingAt' : 'map.list.nextStop', {
          name: getName(getStop(timetable, getCallStopId(bus))),
        });
        return (
          <CardSegment isFirst={index === 0} isLast={index === buses.length - 1}>
            <ListRow
              title={formatHeadsign(bus.direction)}
              subtitle={subtitle}
              spokenLabel={joinSpoken(formatSpokenDirection(bus), subtitle, t('transit.live'))}
              leading={<LineBadge line={bus.line} />}
              trailing={<SourceTag source="live" />}
              onPress={() => onBusPress(bus)}
            />
          </CardSegment>
        );
      }}
    />
  );
}

/** Everything that the map shows, as a list. */
export function MapListSheet(props: MapListSheetProps): ReactElement {
  const { t } = useTranslation();
  const [category, setCategory] = useState<'stops' | 'buses'>('stops');
  return (
    <Sheet isVisible isScrollable={false} title={t('map.list.title')} onClose={props.onClose}>
      <View style={styles.controls}>
        <SegmentedControl
          label={t('map.list.title')}
          value={category}
          onChange={setCategory}
          options={[
            { value: 'stops', label: t('map.list.stops') },
            { value: 'buses', label: t('map.list.buses') },
          ]}
        />
      </View>
      {category === 'stops' ? <StopList {...props} /> : <BusList {...props} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xs },
});
