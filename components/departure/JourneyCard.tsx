import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LineBadge } from '@/components/transit/LineBadge';
import { SourceTag } from '@/components/transit/SourceTag';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { memoByValue } from '@/components/ui/memoByValue';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import type { JourneyLabel } from '@/hooks/departure/useJourneyLabel';
import { useIsLargeText } from '@/hooks/useFontScale';

export const JourneyCard = memoByValue(function JourneyCard({
  label,
}: {
  label: JourneyLabel;
}): ReactElement {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const rowStyle = isLargeText ? styles.column : styles.row;

  return (
    <Touchable
      label={label.spokenText}
      onPress={() => navigation.navigate('TripDetail', { journey: label.reference })}
    >
      <Card style={styles.card}>
        <View>
          {label.context !== '' && (
            <AppText variant="label" colour="primary">
              {label.context}
            </AppText>
          )}
          <View style={rowStyle}>
            <AppText variant="heading" style={!isLargeText && styles.fill}>
              {`${label.departureTime} – ${label.arrivalTime}`}
            </AppText>
            <AppText variant="row">{label.duration}</AppText>
          </View>
        </View>
        <View style={rowStyle}>
          <View style={styles.badges}>
            {label.lines.map((line, index) => (
              <Fragment key={index}>
                {index > 0 && <Icon name="chevron-forward" size={14} colour="textSecondary" />}
                <LineBadge line={line} size="small" />
              </Fragment>
            ))}
          </View>
          <AppText variant="caption" colour="textSecondary" style={!isLargeText && styles.fill}>
            {label.summary}
          </AppText>
          <SourceTag source={label.source} />
        </View>
        {label.warnings.length > 0 && (
          <View style={[styles.badges, styles.wrapped]}>
            {label.warnings.map((warning) => (
              <Tag key={warning} label={warning} tone="warning" isSmall />
            ))}
          </View>
        )}
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  column: { gap: SPACING.xs },
  fill: { flex: 1 },
  badges: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  wrapped: { flexWrap: 'wrap' },
});
