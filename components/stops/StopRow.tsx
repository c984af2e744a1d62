import { useNavigation } from '@react-navigation/native';
import { getBoardingCalls, type Stop, type Timetable } from '@tukki/transit';
import type { ReactElement } from 'react';

import { CardSegment, type RowPosition } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/hooks/useFormatter';
import { usePlatformText } from '@/hooks/usePlatformText';
import { joinDetails } from '@/locales/text';

interface StopRowProps extends RowPosition {
  timetable: Timetable;
  stop: Stop;
}

export function StopRow({ timetable, stop, isFirst, isLast }: StopRowProps): ReactElement {
  const navigation = useNavigation();
  const { getName } = useFormatter();
  const getPlatformText = usePlatformText(timetable);
  const lineNames = new Set(getBoardingCalls(timetable, stop.id).map(({ line }) => line.shortName));
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <ListRow
        leading={<IconCircle name="location" size={38} />}
        title={getName(stop)}
        subtitle={joinDetails(...lineNames, getPlatformText(stop))}
        hasChevron
        onPress={() => navigation.navigate('StopDetail', { stopId: stop.id })}
      />
    </CardSegment>
  );
}
