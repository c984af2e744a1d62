import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeCard } from '@/components/lines/NoticeCard';
import { FeedGate } from '@/components/transit/FeedGate';
import { StaleFeedBanner } from '@/components/transit/StaleFeedBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useNotices } from '@/hooks/useNotices';
import type { RootScreenProps } from '@/models/navigation';

export function NoticesScreen({ navigation }: RootScreenProps<'Notices'>): ReactElement {
  const { t } = useTranslation();
  const notices = useNotices();
  const header = <NavigationBar title={t('notices.title')} />;
  return (
    <FeedGate header={header} skeleton={<Skeleton rowCounts={[1, 1]} />}>
      {({ timetable }) => (
        <Screen header={header}>
          <StaleFeedBanner />
          {notices.map((notice) => (
            <NoticeCard key={notice.id} timetable={timetable} notice={notice} />
          ))}
          {notices.length === 0 && (
            <EmptyState
              title={t('notices.emptyTitle')}
              message={t('notices.emptyMessage')}
              action={{
                label: t('common.goBack'),
                variant: 'tinted',
                onPress: () => navigation.goBack(),
              }}
            />
          )}
        </Screen>
      )}
    </FeedGate>
  );
}
