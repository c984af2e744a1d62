import { describe, expect, it } from 'vitest';

import questionSet from './testing/coastQuestionSet';
import { askQuestion, judgeReply } from './testing/evaluation';

const { network, cases } = questionSet;

describe.each(cases)('%s: %s', (locale, question, expected, time) => {
  it('gets the expected reply', () => {
    const reply = askQuestion(network, locale, question, time);

    expect(judgeReply(reply, expected), JSON.stringify(reply.answer)).toBe('right');
  });

  it('offers only choices that have a reply', () => {
    const { choices = [] } = askQuestion(network, locale, question, time);

    const unanswered = choices.filter(
      (choice) => askQuestion(network, locale, choice, time).answer === null,
    );

    expect(unanswered).toEqual([]);
  });
});
