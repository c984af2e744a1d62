import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { useTypedQuestion } from '@/hooks/assistant/useTypedQuestion';
import { useTheme } from '@/hooks/useTheme';
import { MAX_QUESTION_LENGTH } from '@/models/chat';
import { askQuestion, useChatStore } from '@/stores/chatStore';

import type { FeedData } from '../transit/FeedGate';
import { AppTextInput } from '../ui/AppTextInput';
import { Chip, ChipRow } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';

const SUGGESTION_KEYS = ['nextDeparture', 'lineTimetable', 'getOff'] as const;

export function Composer({ feed, timetable }: FeedData): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const [draft, setDraft] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  const followUpTemplate = useChatStore(({ messages }) => messages.at(-1)?.reply?.followUpTemplate);
  const text = draft.trim();
  const question = useTypedQuestion(timetable, text, followUpTemplate);

  const sendDraft = (): void => {
    if (!text) return;
    setDraft('');
    void askQuestion({ text, question }, feed);
  };

  return (
    <View style={styles.composer}>
      {!text && (
        <ChipRow>
          {SUGGESTION_KEYS.map((key) => {
            const label = t(`assistant.suggestions.${key}`);
            return (
              <Chip
                key={key}
                tone="accent"
                label={label}
                onPress={() => askQuestion({ text: label, question: label }, feed)}
              />
            );
          })}
        </ChipRow>
      )}
      <View
        style={[
          styles.field,
          {
            backgroundColor: colours.surface,
            borderColor: isFocused ? colours.primary : colours.border,
          },
        ]}
      >
        <AppTextInput
          label={t('assistant.inputLabel')}
          placeholder={t('assistant.inputLabel')}
          value={draft}
          onChangeText={setDraft}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          onSubmitEditing={sendDraft}
          maxLength={MAX_QUESTION_LENGTH}
          // Autocorrect rewrites the names of stops.
          autoCorrect={false}
          returnKeyType="send"
          style={styles.input}
        />
        <IconButton
          variant="primary"
          icon="arrow-up"
          label={t('assistant.send')}
          isDisabled={!text}
          onPress={sendDraft}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.xs,
    paddingLeft: SPACING.gutter,
    borderWidth: 1,
    borderRadius: RADII.round,
  },
  input: { flex: 1 },
});
