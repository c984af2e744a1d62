import { expect, test } from '../harness/fixtures';
import { getButton, openTab, sendQuestion } from '../steps/controls';

const QUESTIONS = {
  en: {
    direct: 'next bus from the main gate to the arena?',
    change: 'how do i get from main gate to independence square',
    faq: 'i lost my bag on the bus',
    last: 'when is the last L2 tonight?',
  },
  fr: {
    direct: 'prochain bus de l’entrée principale à l’arena ?',
    change: 'comment aller de l’entree principale a la place de l’independance',
    faq: 'j’ai perdu mon sac dans le bus',
    last: 'derniere L2 ce soir ?',
  },
};

test('assistant', async ({ app, page, capture }) => {
  const questions = QUESTIONS[app.locale];
  const typingIndicator = page.getByRole('progressbar', { name: app.t('assistant.typing') });
  const tapButton = (name: string) => getButton(page, name).last().click();
  const captureReply = async (name: string) => {
    await expect(typingIndicator).toHaveCount(0);
    await capture(name);
  };
  await app.open({ time: '10:02' });
  await openTab(page, app, 'Assistant');
  await expect(page.getByRole('textbox')).toBeVisible();
  await capture('assistant-empty');

  await sendQuestion(page, app, questions.direct);
  await captureReply('assistant-answer');
  const restorePending = await app.interceptRequests('/assistant', 'pending');
  await sendQuestion(page, app, questions.last);
  await capture('assistant-typing');
  await restorePending();

  await tapButton(app.t('assistant.suggestions.nextDeparture'));
  await captureReply('assistant-choices');
  await page.getByRole('button', { name: /^Village (Main|Entrée)/ }).click();
  await captureReply('assistant-departures');
  await tapButton(app.t('assistant.suggestions.lineTimetable'));
  await captureReply('assistant-line-choices');
  await tapButton('L3');
  await captureReply('assistant-timetable');
  await sendQuestion(page, app, questions.change);
  await captureReply('assistant-change');
  await sendQuestion(page, app, questions.faq);
  await captureReply('assistant-not-found');

  const restoreFailing = await app.interceptRequests('/assistant', 500);
  await sendQuestion(page, app, questions.last);
  await captureReply('assistant-error');
  await restoreFailing();
  await app.setDevice({ isOnline: false });
  await tapButton(app.t('common.retry'));
  await captureReply('assistant-offline');
});
