import type { Line } from '@tukki/transit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import type { AssistantReply } from '@/models/chat';

import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';

/** Short labels, such as line numbers, fit in greater number. */
const MAX_COLLAPSED_CHARACTER_COUNT = 110;

interface ChoiceChipsProps {
  reply: AssistantReply;
  lines: readonly Line[];
  onChoose: (choice: { text: string; question: string }) => void;
}

function countCollapsedChoices(labels: string[]): number {
  let characterCount = 0;
  const overflowIndex = labels.findIndex(
    ({ length }) => (characterCount += length) > MAX_COLLAPSED_CHARACTER_COUNT,
  );
  // "Show 1 more" would take the room of the choice that it hides.
  return overflowIndex === -1 || overflowIndex === labels.length - 1
    ? labels.length
    : overflowIndex;
}

export function ChoiceChips({ reply, lines, onChoose }: ChoiceChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!reply.choices) return null;
  const choices = reply.choices.map((question, index) => ({
    question,
    text: reply.choiceLabels?.[index] ?? question,
  }));
  const shownCount = isExpanded
    ? choices.length
    : countCollapsedChoices(choices.map(({ text }) => text));

  return (
    <View style={styles.choices}>
      {choices.slice(0, shownCount).map((choice) => {
        const line = lines.find(({ shortName }) => shortName === choice.text);
        return (
          <View key={choice.question} style={styles.choice}>
            <Chip
              label={choice.text}
              leading={line && <View style={[styles.dot, { backgroundColor: line.colour }]} />}
              onPress={() => onChoose(choice)}
            />
          </View>
        );
      })}
      {shownCount < choices.length && (
        <Chip
          label={t('assistant.showMore', { total: choices.length - shownCount })}
          trailing={<Icon name="chevron-down" size={16} />}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  choice: { maxWidth: '100%' },
  dot: { width: 10, height: 10, borderRadius: RADII.round },
});
