import type { Timetable } from '@tukki/transit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import type { ResolvedEndpoint } from '@/hooks/departure/endpoints';
import { useFormatter } from '@/hooks/useFormatter';
import { capitalize, joinDetails } from '@/locales/text';

interface EndpointRowProps {
  timetable: Timetable;
  option: ResolvedEndpoint;
  onPress: () => void;
}

/** A stop or a venue, with the lines that serve it. */
export function EndpointRow({ timetable, option, onPress }: EndpointRowProps): ReactElement {
  const { t } = useTranslation();
  const { getName } = useFormatter();
  const { type } = option.endpoint;
  const calls = option.stops.flatMap(({ id }) => timetable.callsByStopId.get(id) ?? []);
  const lineNames = timetable.lines
    .filter((line) => calls.some((call) => call.line === line))
    .map(({ shortName }) => shortName);
  return (
    <ListRow
      title={getName(option.record)}
      subtitle={joinDetails(capitalize(t(`departure.types.${type}`)), lineNames.join(', '))}
      leading={<IconCircle name={type === 'venue' ? 'location' : 'bus'} />}
      onPress={onPress}
    />
  );
}
