import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TripPlanner } from '@/components/departure/TripPlanner';
import { FeedGate } from '@/components/transit/FeedGate';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Skeleton } from '@/components/ui/Skeleton';

export function DepartureScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <FeedGate
      header={<ScreenTitle title={t('common.tabs.Departure')} />}
      skeleton={<Skeleton rowCounts={[2, 1, 1, 1]} />}
    >
      {({ timetable }) => <TripPlanner timetable={timetable} />}
    </FeedGate>
  );
}
