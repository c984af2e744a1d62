import { getBoardingCalls, getElement, getStop, type Stop, type Timetable } from '@tukki/transit';
import { useTranslation } from 'react-i18next';

import { useFormatter } from './useFormatter';

/** Returns a function that says where a stop's buses go; it returns null when the name is unique. */
export function usePlatformText(timetable: Timetable): (stop: Stop) => string | null {
  const { t } = useTranslation();
  const { formatHeadsign, getName } = useFormatter();

  return (stop) => {
    const name = getName(stop);
    if (!timetable.stops.some((other) => other !== stop && getName(other) === name)) return null;
    const terminusNames = getBoardingCalls(timetable, stop.id).map(({ direction }) =>
      getName(getStop(timetable, getElement(direction.stopIds, -1))),
    );
    return terminusNames.length === 0
      ? t('lines.dropOffOnly')
      : formatHeadsign({ headsign: [...new Set(terminusNames)].join(', ') });
  };
}
