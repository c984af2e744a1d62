import { useNavigation } from '@react-navigation/native';
import type { Direction } from '@tukki/transit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SourceTag } from '@/components/transit/SourceTag';
import { StopRailRow } from '@/components/transit/StopRail';
import { memoByValue } from '@/components/ui/memoByValue';
import type { RailBus } from '@/hooks/useLineRail';
import { joinSpoken } from '@/locales/text';

interface RailBusRowProps {
  bus: RailBus;
  direction: Direction;
  lineColour: string;
  isFirst: boolean;
}

export const RailBusRow = memoByValue(function RailBusRow({
  bus,
  direction,
  ...railProps
}: RailBusRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t(bus.isWaiting ? 'lines.busWaiting' : 'transit.busOnItsWay');
  return (
    <StopRailRow
      {...railProps}
      marker="bus"
      title={title}
      spokenLabel={joinSpoken(title, t('transit.live'), t('lines.trackBus'))}
      trailing={<SourceTag source="live" />}
      onPress={() =>
        navigation.navigate('TrackSetup', {
          lineId: direction.lineId,
          directionId: direction.id,
          vehicleId: bus.vehicleId,
        })
      }
    />
  );
});

export const RailPlannedBusRow = memoByValue(function RailPlannedBusRow({
  lineColour,
}: Pick<RailBusRowProps, 'lineColour'>): ReactElement {
  const { t } = useTranslation();
  return <StopRailRow marker="plannedBus" lineColour={lineColour} title={t('lines.earlierBus')} />;
});
