import { getLocalizedName, type Locale, type ScheduleStop, type Venue } from '@tukki/transit';

import { createDateFormatter, type DateFormatter } from './dateFormatter';
import { createDepartureFormatter, type DepartureFormatter } from './departureFormatter';
import { i18n } from './index';
import { createUnitFormatter, type UnitFormatter } from './unitFormatter';

export interface Formatter extends DateFormatter, DepartureFormatter, UnitFormatter {
  locale: Locale;
  getName: (record: ScheduleStop | Venue) => string;
}

export function createFormatter(locale: Locale): Formatter {
  const t = i18n.getFixedT(locale);
  return {
    ...createDateFormatter(t),
    ...createDepartureFormatter(t),
    ...createUnitFormatter(t),
    locale,
    getName: (record) => getLocalizedName(record, locale),
  };
}
