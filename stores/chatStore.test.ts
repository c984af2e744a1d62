import { createProblem } from '@/testing/fakeApi';
import { advanceTime, setUpTestPhone } from '@/testing/testPhone';

import { askQuestion, useChatStore } from './chatStore';
import { signOut } from './sessionLifecycle';

const phone = setUpTestPhone();

const sendQuestion = (question: string) =>
  void askQuestion({ text: question, question }, phone.api.feed);
const getTexts = () => useChatStore.getState().messages.map(({ text }) => text);

beforeEach(async () => {
  await phone.signIn();
  phone.api.routes['POST /assistant'] = { body: { answer: 'Take L1.' } };
});

it('sends only the question, the locale and the extract', async () => {
  sendQuestion('next bus');
  await advanceTime();

  expect(Object.keys(phone.api.requests.at(-1)!.body!)).toEqual(['question', 'locale', 'extract']);
});

it('shows the fallback sentence for a null answer', async () => {
  phone.api.routes['POST /assistant'] = { body: { answer: null } };

  sendQuestion('tell me a joke');
  await advanceTime();

  expect(getTexts()).toEqual(['tell me a joke', "I couldn't find that — check the Lines tab."]);
});

it.each([
  ['timeout', 'offline'],
  ['network_error', 'offline'],
  [createProblem(500), 'failed'],
  [createProblem(429), 'rate_limited'],
  [createProblem(413), 'refused'],
] as const)('keeps the question after %j, as "%s"', async (outcome, failure) => {
  phone.api.routes['POST /assistant'] = outcome;

  sendQuestion('next bus');
  await advanceTime(10_000);

  expect(useChatStore.getState().request).toEqual({ question: 'next bus', failure });
});

it('does not show a late reply under a newer question', async () => {
  sendQuestion('first question');
  sendQuestion('second question');
  await advanceTime();

  expect(getTexts()).toEqual(['first question', 'second question', 'Take L1.']);
});

it('is empty after sign-out', async () => {
  sendQuestion('next bus');
  await advanceTime();

  await signOut(phone.services);

  expect(getTexts()).toEqual([]);
});
