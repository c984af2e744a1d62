import { expect, test } from './harness/fixtures';
import { getButton, sendQuestion } from './steps/controls';

test.beforeEach(async ({ app, page }) => {
  await app.open({ time: '10:02' });
  await expect(page.getByText('Village – Stade')).toBeVisible();
  await page.getByRole('tab', { name: 'Assistant' }).click();
});

test('acceptance check 10: Offline', async ({ app, page }) => {
  await app.setDevice({ isOnline: false });
  await app.restart();

  await expect(page.getByText('Village – Stade')).toBeVisible();
  await expect(page.getByText(/^Last updated 10:0\d$/)).toBeVisible();

  await page.getByRole('tab', { name: 'Assistant' }).click();
  await expect(page.getByText('Assistant needs a connection')).toBeVisible();

  await getButton(page, 'Open the FAQ').click();
  await expect(page.getByText('Who can take the shuttles?')).toBeVisible();
  await expect(
    page
      .getByText(/^Last updated 10:0\d$/)
      .filter({ visible: true })
      .last(),
  ).toBeVisible();
});

test('an answer links to its line', async ({ app, page }) => {
  await sendQuestion(page, app, 'L2 from the main gate to the arena after 6pm');
  await expect(
    page.getByText('Take L2 at 18:08 from Village Main Gate. Get off at Dakar Arena at 18:17.'),
  ).toBeVisible();

  await getButton(page, 'See line L2').click();

  await expect(getButton(page, 'Track this line')).toBeVisible();
});

test('each suggestion leads to an answer in one more tap', async ({ page }) => {
  await getButton(page, 'Next departure').click();
  await getButton(page, 'Village Main Gate').click();
  await expect(page.getByText('Next departures from Village Main Gate:')).toBeVisible();

  await getButton(page, 'Line timetable').click();
  await getButton(page, 'L1').click();
  await expect(page.getByText('07:00 to 22:00, every 20 min, 11 min ride').first()).toBeVisible();

  await getButton(page, 'Where do I get off?').click();
  await getButton(page, 'Dakar Arena').click();
  await expect(page.getByText('Take L2, L10 or L11 and get off at Dakar Arena.')).toBeVisible();
});

test('an example question has an answer', async ({ page }) => {
  await getButton(page, 'From Village Main Gate to Village South').click();

  await expect(page.getByText(/^Take .* Get off at Village South at/)).toBeVisible();
});

test('a typed stop completes the question that Jojo asked back', async ({ app, page }) => {
  await sendQuestion(page, app, 'last bus to the corniche');
  await expect(page.getByText('Which stop are you leaving from?')).toBeVisible();

  await sendQuestion(page, app, 'from the main gate');

  await expect(
    page.getByText(/^Last shuttle today: .* Village Main Gate\..* Corniche Ouest at/),
  ).toBeVisible();
});

test('another subject gets the fallback sentence and the matching FAQ entry', async ({
  app,
  page,
}) => {
  await sendQuestion(page, app, 'can I bring my equipment?');

  await expect(page.getByText("I couldn't find that — check the Lines tab.")).toBeVisible();
  await expect(getButton(page, 'Can I bring my sports equipment?')).toBeVisible();
  await expect(getButton(page, 'See all lines')).toBeVisible();
});

test('Retry sends a failed question again', async ({ app, page }) => {
  const restoreRequests = await app.interceptRequests('/assistant', 500);
  await sendQuestion(page, app, 'L1 timetable');
  await expect(page.getByText('That didn’t work. Try again.')).toBeVisible();
  await restoreRequests();

  await getButton(page, 'Retry').click();

  await expect(page.getByText('Timetable for today:')).toBeVisible();
});

test('a restart clears the chat', async ({ app, page }) => {
  await sendQuestion(page, app, 'L1 timetable');
  await expect(page.getByText('Timetable for today:')).toBeVisible();

  await app.restart();
  await page.getByRole('tab', { name: 'Assistant' }).click();

  await expect(page.getByText(/^Hi! Ask me/)).toBeVisible();
  await expect(page.getByText('L1 timetable')).toHaveCount(0);
});
