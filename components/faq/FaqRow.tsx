import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CardSegment, type RowPosition } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import type { FaqEntry } from '@/models/feed';

import { FaqAnswer } from './FaqAnswer';

interface FaqRowProps extends RowPosition {
  entry: FaqEntry;
  isExpanded: boolean;
  onToggle: () => void;
}

export function FaqRow({ entry, isExpanded, onToggle, ...position }: FaqRowProps): ReactElement {
  const { locale } = useFormatter();
  const question = entry[`question_${locale}`];
  return (
    <CardSegment {...position}>
      <Touchable
        label={question}
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={styles.question}
      >
        <AppText variant="row" colour={isExpanded ? 'primary' : 'text'} style={styles.questionText}>
          {question}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} colour="textSecondary" />
      </Touchable>
      {isExpanded && (
        <View style={styles.answer}>
          <FaqAnswer markdown={entry[`answer_${locale}`]} />
        </View>
      )}
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  question: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  questionText: { flex: 1 },
  answer: { marginTop: -SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
