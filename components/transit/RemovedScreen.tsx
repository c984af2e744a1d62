import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';

/** Replaces a screen whose subject has left the feed. */
export function RemovedScreen({ subject }: { subject: 'line' | 'stop' }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<NavigationBar />}>
      <EmptyState
        title={t(`transit.removed.${subject}`)}
        message={t('transit.removed.message')}
        action={{ label: t('common.goBack'), onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
