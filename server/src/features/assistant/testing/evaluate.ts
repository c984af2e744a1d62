/** Scores a module whose default export is a `QuestionSet`: `npx tsx evaluate.ts <module>`. */
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';

import { askQuestion, judgeReply, type QuestionSet } from './evaluation';

const modulePath = process.argv[2];
if (!modulePath) throw new Error('The first argument must be the path of a question set');
const { network, cases } = (await import(pathToFileURL(resolve(modulePath)).href))
  .default as QuestionSet;

const counts = { right: 0, declined: 0, wrong: 0 };
for (const [locale, question, expected, time] of cases) {
  const reply = askQuestion(network, locale, question, time);
  const verdict = judgeReply(reply, expected);
  counts[verdict]++;
  if (verdict !== 'right') {
    console.log(
      `${verdict}: ${question}\n  expected ${JSON.stringify(expected)}\n  received ${JSON.stringify(reply.answer)}`,
    );
  }
}
const percent = ((100 * counts.right) / cases.length).toFixed(1);
console.log(
  `questions=${cases.length} right=${counts.right} (${percent}%) declined=${counts.declined} wrong=${counts.wrong}`,
);
