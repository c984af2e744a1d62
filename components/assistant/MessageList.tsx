import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';
import { askQuestion, requestReply, useChatStore } from '@/stores/chatStore';

import { AnswerBubble } from './AnswerBubble';
import { Bubble } from './Bubble';
import { ChoiceChips } from './ChoiceChips';
import { ExampleQuestions } from './ExampleQuestions';
import { FailureBubble } from './FailureBubble';
import { TypingBubble } from './TypingBubble';
import type { FeedData } from '../transit/FeedGate';
import { AppText } from '../ui/AppText';

export function MessageList({ feed, timetable }: FeedData): ReactElement {
  const { t } = useTranslation();
  const { messages, request } = useChatStore();
  const isOnline = useIsOnline();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const lastQuestionOffset = useRef(0);
  const lastMessage = messages.at(-1);
  const lastQuestion = messages.findLast(({ role }) => role === 'user');
  const failure = request ? request.failure : !isOnline && 'offline';
  useAnnouncement(lastMessage?.role === 'assistant' ? lastMessage.text : null);

  // A long answer is read from its start, so the list scrolls no further than its question.
  const scrollToLatest = (): void => {
    const animated = !isMotionReduced;
    if (failure) scrollViewRef.current?.scrollToEnd({ animated });
    else scrollViewRef.current?.scrollTo({ y: lastQuestionOffset.current, animated });
  };
  const recordQuestionOffset = ({ nativeEvent }: LayoutChangeEvent): void => {
    lastQuestionOffset.current = nativeEvent.layout.y - SPACING.sm;
    scrollToLatest();
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      onLayout={scrollToLatest}
      onContentSizeChange={scrollToLatest}
    >
      <Bubble>
        <AppText>{t('assistant.greeting')}</AppText>
      </Bubble>
      {messages.length === 0 && isOnline && <ExampleQuestions feed={feed} timetable={timetable} />}
      {messages.map((message) =>
        message.role === 'assistant' ? (
          <AnswerBubble key={message.id} message={message} feed={feed} timetable={timetable} />
        ) : (
          <View
            key={message.id}
            accessible
            role="group"
            aria-label={t('assistant.spokenQuestion', { text: message.text })}
            onLayout={message === lastQuestion ? recordQuestionOffset : undefined}
          >
            <Bubble isFromUser>
              <AppText colour="onPrimary">{message.text}</AppText>
            </Bubble>
          </View>
        ),
      )}
      {lastMessage?.reply && (
        <ChoiceChips
          key={`choices-${lastMessage.id}`}
          reply={lastMessage.reply}
          lines={timetable.lines}
          onChoose={(choice) => askQuestion(choice, feed)}
        />
      )}
      {request?.failure === null && <TypingBubble />}
      {failure && (
        <FailureBubble
          failure={failure}
          onRetry={request ? () => requestReply(request.question, feed) : undefined}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: 10,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
});
