import { useNavigation } from '@react-navigation/native';
import { getCallStopId, getStop, type JourneyDetail, type Timetable } from '@tukki/transit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatter } from '@/hooks/useFormatter';
import { joinDetails } from '@/locales/text';

interface ChangeBannerProps {
  timetable: Timetable;
  journey: JourneyDetail;
}

/** What to do between the two rides; nothing for a direct trip. */
export function ChangeBanner({ timetable, journey }: ChangeBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration, formatWalk, getName } = useFormatter();
  const { legs, footpath, changeMinutes, isChangeAtRisk } = journey;
  const warning = isChangeAtRisk ? t('departure.trip.changeAtRisk') : null;
  useAnnouncement(warning);
  if (!legs[1]) return null;

  const stop = getStop(timetable, getCallStopId(legs[1].call));
  const name = getName(stop);
  const details = joinDetails(
    footpath ? formatWalk({ ...footpath, stop }) : t('departure.trip.sameStop'),
    changeMinutes !== null &&
      t('departure.trip.changeTime', { duration: formatDuration(changeMinutes) }),
  );
  return (
    <Banner
      tone={warning ? 'danger' : 'info'}
      icon={footpath ? 'walk' : 'swap-horizontal'}
      title={t(footpath ? 'departure.trip.walkTo' : 'departure.trip.changeAt', { name })}
      message={warning ?? details}
      onPress={warning ? () => navigation.navigate('StopDetail', { stopId: stop.id }) : undefined}
    />
  );
}
