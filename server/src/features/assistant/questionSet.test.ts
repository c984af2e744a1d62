import { describe, expect, it } from 'vitest';

import campusSet from './testing/campus/questionSet';
import coastSet from './testing/coast/questionSet';
import { askQuestion, judgeReply } from './testing/evaluation';

describe.each([
  ['coast', coastSet],
  ['campus', campusSet],
])('the %s network', (_, { network, cases }) => {
  it.for(cases)('%s: %s', ([locale, question, expected, time]) => {
    const reply = askQuestion(network, locale, question, time);

    expect(judgeReply(reply, expected), JSON.stringify(reply.answer)).toBe('right');
  });

  it('offers only choices that have a reply', () => {
    const unansweredChoices = cases.flatMap(([locale, question, , time]) =>
      (askQuestion(network, locale, question, time).choices ?? []).filter(
        (choice) => askQuestion(network, locale, choice, time).answer === null,
      ),
    );

    expect(unansweredChoices).toEqual([]);
  });
});
