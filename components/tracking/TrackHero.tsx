import { useIsFocused } from '@react-navigation/native';
import { getPositionAgeSeconds, getTrackingProgress, type Tracking } from '@tukki/transit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { TrackingView } from '@/hooks/tracking/useTrackingView';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatter } from '@/hooks/useFormatter';
import { joinDetails, joinSpoken } from '@/locales/text';
import type { DepartureLabel } from '@/models/departureLabel';

import { ProgressBar } from './ProgressBar';
import { SourceTag } from '../transit/SourceTag';
import { AppText } from '../ui/AppText';

function getCaptionKey(label: DepartureLabel | null): 'arrivesIn' | 'arrivesAt' | 'atStop' {
  if (label?.unit) return 'arrivesIn';
  return label && label.value === label.clockTime ? 'arrivesAt' : 'atStop';
}

interface TrackHeroProps {
  tracking: Tracking;
  view: TrackingView;
}

export function TrackHero({ tracking, view }: TrackHeroProps): ReactElement {
  const { t } = useTranslation();
  const { getName, getDepartureLabel, formatSpokenDirection } = useFormatter();
  const { call, stop, departure, nowMs } = view;
  const stopName = getName(stop);
  const label = departure && getDepartureLabel(departure, nowMs);
  const captionKey = getCaptionKey(label);
  const statusWord = t(departure ? 'tracking.hero.arriving' : 'tracking.hero.departed');
  const spokenText = joinSpoken(
    formatSpokenDirection(call),
    stopName,
    label?.spokenTime ?? statusWord,
  );
  useAnnouncement(useIsFocused() ? spokenText : null);

  const liveVehicle = departure?.source === 'live' ? departure.vehicle : null;
  const sourceDetail = liveVehicle
    ? t('tracking.hero.positionAge', { seconds: getPositionAgeSeconds(liveVehicle, nowMs) })
    : joinDetails(label?.day, label?.isLate && t('transit.late'));

  return (
    <View accessible role="group" aria-label={spokenText}>
      <AppText colour="onHeroSecondary">{t(`tracking.hero.${captionKey}`, { stopName })}</AppText>
      <View style={styles.row}>
        {label?.unit ? (
          <View style={styles.countdown}>
            <AppText variant="heroCountdown" colour="onHero">
              {label.value}
            </AppText>
            <AppText variant="title" colour="onHero">
              {label.unit}
            </AppText>
          </View>
        ) : (
          <AppText variant="display" colour="onHero" style={styles.status}>
            {captionKey === 'arrivesAt' ? label?.clockTime : statusWord}
          </AppText>
        )}
        {label && (
          <View style={styles.source}>
            <SourceTag source={label.source} detail={sourceDetail} isOnHero />
          </View>
        )}
      </View>
      <ProgressBar progress={departure ? getTrackingProgress(tracking, departure, nowMs) : 1} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  countdown: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  status: { paddingTop: SPACING.sm, paddingBottom: SPACING.sm },
  source: { maxWidth: '100%', paddingBottom: SPACING.lg },
});
