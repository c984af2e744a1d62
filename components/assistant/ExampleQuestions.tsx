import { getElement, getStop } from '@tukki/transit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { askQuestion } from '@/stores/chatStore';

import type { FeedData } from '../transit/FeedGate';
import { Chip } from '../ui/Chip';

/** Shows what can be asked. The names come from the feed's first line, so every rider has the same. */
export function ExampleQuestions({ feed, timetable }: FeedData): ReactElement | null {
  const { t } = useTranslation();
  const { getName } = useFormatter();
  const [line] = timetable.lines;
  const direction = line?.directions[0];
  if (!line || !direction) return null;

  const getStopName = (stopIndex: number): string =>
    getName(getStop(timetable, getElement(direction.stopIds, stopIndex)));
  const questions = [
    t('assistant.examples.journey', { origin: getStopName(0), destination: getStopName(1) }),
    t('assistant.examples.lastShuttle', { line: line.shortName }),
    t('assistant.examples.frequency', { line: line.shortName }),
  ];

  return (
    <View style={styles.examples}>
      {questions.map((question) => (
        <Chip
          key={question}
          label={question}
          onPress={() => askQuestion({ text: question, question }, feed)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  examples: { alignItems: 'flex-start', gap: SPACING.sm },
});
