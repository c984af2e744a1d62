import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SourceTag } from '@/components/transit/SourceTag';
import { StopRailRow } from '@/components/transit/StopRail';
import { AppText } from '@/components/ui/AppText';
import { memoByValue } from '@/components/ui/memoByValue';
import { useIsLargeText } from '@/hooks/useFontScale';
import type { RailStop } from '@/hooks/useLineRail';
import { joinDetails, joinSpoken } from '@/locales/text';

interface RailStopRowProps {
  stop: RailStop;
  lineColour: string;
  isFirst: boolean;
  isLast: boolean;
}

export const RailStopRow = memoByValue(function RailStopRow({
  stop,
  ...railProps
}: RailStopRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { stopId, name, detail, isNearest, time } = stop;
  const isLive = time?.source === 'live';
  const warning = joinDetails(
    time?.isLate && !isLive && t('transit.late'),
    time?.isLast && t('transit.last'),
  );
  const subtitle = [detail, time?.plannedText].filter(Boolean).join('\n');

  return (
    <StopRailRow
      {...railProps}
      marker={isNearest ? 'highlight' : 'stop'}
      title={name}
      subtitle={subtitle}
      spokenLabel={joinSpoken(
        name,
        time?.day,
        time?.clockTime,
        time && t(`transit.${time.source}`),
        warning,
        subtitle,
      )}
      onPress={() => navigation.navigate('StopDetail', { stopId })}
      trailing={
        time && (
          <View style={{ alignItems: isLargeText ? 'flex-start' : 'flex-end' }}>
            {time.day !== null && (
              <AppText variant="tag" colour="textSecondary">
                {time.day}
              </AppText>
            )}
            <AppText variant="row" colour={isLive ? 'live' : 'text'}>
              {time.clockTime}
            </AppText>
            {isLive && <SourceTag source="live" />}
            {warning !== '' && (
              <AppText variant="tag" colour="warning">
                {warning}
              </AppText>
            )}
          </View>
        )
      }
    />
  );
});
