import { useNavigation } from '@react-navigation/native';
import type { Timetable } from '@tukki/transit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';
import type { AssistantLink, ChatMessage } from '@/models/chat';

import { AnswerText } from './AnswerText';
import { Bubble } from './Bubble';
import { BubbleLink } from './BubbleLink';
import type { FeedData } from '../transit/FeedGate';
import { LineBadge } from '../transit/LineBadge';

/** Renders nothing for a line or stop that has left the feed since the answer. */
function TimetableLink({
  link,
  timetable,
}: {
  link: AssistantLink;
  timetable: Timetable;
}): ReactElement | undefined {
  const { t } = useTranslation();
  const { getName } = useFormatter();
  const navigation = useNavigation();

  if (link.type === 'stop') {
    const stop = timetable.stopsById.get(link.stopId);
    return (
      stop && (
        <BubbleLink
          icon="location"
          label={t('assistant.seeStop', { stop: getName(stop) })}
          onPress={() => navigation.navigate('StopDetail', { stopId: stop.id })}
        />
      )
    );
  }
  const line = timetable.linesById.get(link.lineId);
  return (
    line && (
      <BubbleLink
        leading={<LineBadge line={line} size="small" />}
        label={t('assistant.seeLine', { line: line.shortName })}
        onPress={() =>
          navigation.navigate('LineDetail', { lineId: line.id, directionId: link.directionId })
        }
      />
    )
  );
}

export function AnswerBubble({
  message,
  feed,
  timetable,
}: FeedData & { message: ChatMessage }): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormatter();
  const navigation = useNavigation();
  const faqEntry = feed.faqEntries.find(({ id }) => id === message.faqEntryId);

  return (
    <Bubble>
      <AnswerText text={message.text} lines={timetable.lines} />
      {message.reply?.links?.map((link, index) => (
        <TimetableLink key={index} link={link} timetable={timetable} />
      ))}
      {faqEntry && (
        <BubbleLink
          icon="help-circle"
          label={faqEntry[`question_${locale}`]}
          onPress={() => navigation.navigate('Faq', { entryId: faqEntry.id })}
        />
      )}
      {message.reply?.answer === null && (
        <BubbleLink
          icon="git-branch"
          label={t('assistant.seeLines')}
          onPress={() => navigation.navigate('Lines')}
        />
      )}
    </Bubble>
  );
}
