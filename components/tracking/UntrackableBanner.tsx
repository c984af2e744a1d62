import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StopOption } from '@/hooks/tracking/trackOptions';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatter } from '@/hooks/useFormatter';

import { Banner } from '../ui/Banner';

interface UntrackableBannerProps {
  option: StopOption;
  nowMs: number;
}

/** Says why the selected stop has nothing to track. */
export function UntrackableBanner({ option, nowMs }: UntrackableBannerProps): ReactElement {
  const { t } = useTranslation();
  const { formatAtTime } = useFormatter();

  function getMessage({ status, departure }: StopOption): string {
    if (status === 'departed') return t('tracking.setup.departed');
    if (status === 'too_early') return t('tracking.setup.tooEarly');
    if (!departure) return t('tracking.setup.noService');
    return t('tracking.setup.endOfService', { atTime: formatAtTime(departure.timeMs, nowMs) });
  }

  const message = getMessage(option);
  useAnnouncement(message);
  return <Banner tone="warning" icon="time" message={message} />;
}
