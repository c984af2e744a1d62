import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Tag } from '@/components/ui/Tag';
import { SPACING } from '@/constants/theme';
import { useIsLargeText, useTextStyle } from '@/hooks/useFontScale';
import type { DepartureLabel } from '@/models/departureLabel';

import { SourceTag } from './SourceTag';

interface CountdownProps {
  label: DepartureLabel;
  /** Defaults to the end of a row, or to its start when large text stacks the row. */
  align?: 'center' | 'flex-start' | 'flex-end';
  /** Adds the planned time when it differs from the shown one. */
  hasPlannedTime?: boolean;
}

/** The enclosing row speaks for it, with `label.spokenText`. */
export function Countdown({ label, align, hasPlannedTime }: CountdownProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { lineHeight } = useTextStyle('countdown');
  const { value, unit, day, source, plannedText, isLate, isLast } = label;
  const colour = source === 'live' ? 'live' : 'text';
  const isWord = unit === null && value !== label.clockTime;
  return (
    <View style={{ alignItems: align ?? (isLargeText ? 'flex-start' : 'flex-end') }}>
      <AppText variant="countdown" colour={colour}>
        {unit === null ? (
          <AppText variant={isWord ? 'button' : 'heading'} colour={colour} style={{ lineHeight }}>
            {value}
          </AppText>
        ) : (
          value
        )}
        {unit !== null && (
          <AppText variant="label" colour={colour} style={{ lineHeight }}>{` ${unit}`}</AppText>
        )}
      </AppText>
      {day !== null && <AppText variant="tag">{day}</AppText>}
      <SourceTag source={source} />
      {isLate && source === 'scheduled' && (
        <AppText variant="tag" colour="warning">
          {t('transit.late')}
        </AppText>
      )}
      {hasPlannedTime && plannedText !== null && (
        <AppText variant="tag" colour="textSecondary">
          {plannedText}
        </AppText>
      )}
      {isLast && (
        <View style={styles.lastTag}>
          <Tag label={t('transit.last')} tone="warning" isSmall />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lastTag: { maxWidth: '100%', marginTop: SPACING.xs },
});
