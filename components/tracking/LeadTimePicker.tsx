import { LEAD_MINUTES_OPTIONS, type Stop } from '@tukki/transit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStopWalk } from '@/hooks/tracking/useStopWalk';
import { useFormatter } from '@/hooks/useFormatter';
import { setLeadMin, useSettingsStore } from '@/stores/settingsStore';

import { Banner } from '../ui/Banner';
import { SectionTitle } from '../ui/SectionTitle';
import { SegmentedControl } from '../ui/SegmentedControl';

/** Changes the lead time setting, and warns when it is shorter than the walk to `stop`. */
export function LeadTimePicker({ stop }: { stop: Stop }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const leadMin = useSettingsStore((settings) => settings.leadMin);
  const walkingMinutes = useStopWalk(stop)?.walkingMinutes ?? 0;

  return (
    <>
      <SectionTitle title={t('tracking.setup.leadTime')} />
      <SegmentedControl
        label={t('tracking.setup.leadTime')}
        options={LEAD_MINUTES_OPTIONS.map((minutes) => ({
          value: minutes,
          label: t('tracking.setup.leadOption', { minutes }),
        }))}
        value={leadMin}
        onChange={setLeadMin}
      />
      {walkingMinutes > leadMin && (
        <Banner
          tone="warning"
          icon="walk"
          message={t('tracking.setup.longWalk', { duration: formatDuration(walkingMinutes) })}
        />
      )}
    </>
  );
}
