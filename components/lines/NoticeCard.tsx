import { useNavigation } from '@react-navigation/native';
import { formatClockTime, getDayOffset, type Notice, type Timetable } from '@tukki/transit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LineBadge } from '@/components/transit/LineBadge';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconLabel } from '@/components/ui/IconLabel';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';

interface NoticeCardProps {
  timetable: Timetable;
  notice: Notice;
}

export function NoticeCard({ timetable, notice }: NoticeCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { locale, formatDate } = useFormatter();
  const nowMs = useNow();
  const lines = notice.lineIds.flatMap((lineId) => timetable.linesById.get(lineId) ?? []);
  const validUntilMs = Date.parse(notice.validUntil);
  // Midnight belongs to the day that it ends.
  const lastValidMs = validUntilMs - 1;
  const clockTime = formatClockTime(validUntilMs);
  const time = clockTime === '00:00' ? t('notices.midnight') : clockTime;

  return (
    <Card isPadded style={styles.card}>
      <View style={styles.lines}>
        {notice.lineIds.length === 0 && (
          <Tag tone="primary" icon="megaphone" label={t('home.allLines')} />
        )}
        {lines.map((line) => (
          <Touchable
            key={line.id}
            label={t('transit.line', { name: line.shortName })}
            onPress={() => navigation.navigate('LineDetail', { lineId: line.id })}
            style={styles.line}
          >
            <LineBadge line={line} size="large" />
          </Touchable>
        ))}
      </View>
      <AppText>{notice[`text_${locale}`]}</AppText>
      <IconLabel icon="time-outline">
        {getDayOffset(lastValidMs, nowMs) === 0
          ? t('notices.untilTime', { time })
          : t('notices.untilDate', { date: formatDate(lastValidMs), time })}
      </IconLabel>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  lines: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  line: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
