import { LEAD_MINUTES_OPTIONS } from '@tukki/transit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AboutSection } from '@/components/settings/AboutSection';
import { AccountCard } from '@/components/settings/AccountCard';
import { PreferenceCard } from '@/components/settings/PreferenceCard';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { LANGUAGE_OPTIONS } from '@/constants/languages';
import { useFormatter } from '@/hooks/useFormatter';
import { setLeadMin, setLocale, useSettingsStore } from '@/stores/settingsStore';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { locale, leadMin } = useSettingsStore();
  return (
    <Screen header={<NavigationBar title={t('settings.title')} />}>
      <PreferenceCard icon="language" title={t('settings.language')}>
        <SegmentedControl
          label={t('settings.language')}
          options={LANGUAGE_OPTIONS}
          value={locale}
          onChange={setLocale}
        />
      </PreferenceCard>
      <PreferenceCard
        icon="notifications"
        title={t('settings.leadTime')}
        subtitle={t('settings.leadTimeHint')}
      >
        <SegmentedControl
          label={t('settings.leadTime')}
          options={LEAD_MINUTES_OPTIONS.map((value) => ({ value, label: formatDuration(value) }))}
          value={leadMin}
          onChange={setLeadMin}
        />
      </PreferenceCard>
      <AccountCard />
      <AboutSection />
    </Screen>
  );
}
