import demo from '@/dev/network/demo.json';

import { expect, test } from './harness/fixtures';
import {
  getButton,
  goBack,
  openTab,
  pressButton,
  sendQuestion,
  submitAccreditationNumber,
} from './steps/controls';
import { refreshUntilVisible, reportApproach } from './steps/tracking';
import { createTripSearch } from './steps/tripSearch';

const TEXTS = {
  fr: {
    language: 'Français',
    favourite: /^Ligne L2 vers Dakar Arena, .*Depuis Village Entrée principale$/,
    alert: /^L2 arrive dans 5\smin/,
    lastUpdated: /^Mis à jour à 10:\d\d$/,
    question: 'derniere navette de l’arena vers l’entree principale',
    answer: /^Dernière navette .*Dakar Arena/,
  },
  en: {
    language: 'English',
    favourite: /^Line L2 to Dakar Arena, .*From Village Main Gate$/,
    alert: /^L2 arrives in 5 min/,
    lastUpdated: /^Last updated 10:\d\d$/,
    question: 'last shuttle from the arena to the main gate',
    answer: /^Last shuttle today: .*Dakar Arena/,
  },
};

for (const [locale, texts] of Object.entries(TEXTS)) {
  test.describe(`on a phone set to "${locale}"`, () => {
    test.use({ locale });

    test('a new rider gets through a day', async ({ app, page, server }) => {
      const { t } = app;
      const search = createTripSearch(page, app);
      const expectText = (text: string | RegExp) =>
        expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();

      await test.step('first launch', async () => {
        await app.open({ login: null, device: { locationAccess: 'undetermined' } });
        await expect(page.getByRole('radio', { name: texts.language })).toBeChecked();
        await pressButton(page, t('auth.continue'));
        await submitAccreditationNumber(page, app, demo.logins.airportRider);
        await pressButton(page, t('map.location.enable'));
        await expectText(/260\sm · 4\smin/);
      });

      await test.step('star a line', async () => {
        await pressButton(page, t('lines.favourite.add', { name: 'L2' }));
        await expect(page.getByRole('button', { name: texts.favourite })).toBeInViewport();
      });

      await test.step('reach a venue by 11:00', async () => {
        await search.openTab();
        await getButton(page, 'Dakar Arena').click();
        await page.getByRole('radio', { name: t('departure.modes.arrive_by') }).click();
        await search.chooseHour(11);
        await expect(search.results.first()).toContainText('10:48 – 10:57');
        await search.results.first().click();
      });

      await test.step('track the bus', async () => {
        await pressButton(page, t('departure.trip.track', { name: 'L2' }));
        await pressButton(page, t('tracking.setup.start'));
        await expectText(t('tracking.alert.server'));
        await server.setTime('10:43');
        await reportApproach(server, 1490);
        await page.getByRole('button', { name: texts.alert }).click();
        await refreshUntilVisible(page, app, t('tracking.alert.sent'));
      });

      await test.step('lose the signal', async () => {
        await app.setDevice({ isOnline: false });
        await expectText(texts.lastUpdated);
        await getButton(page, t('tracking.stop')).click();
        await expectText(t('departure.trip.getOff'));
        await goBack(page, app);
        await openTab(page, app, 'Assistant');
        await expectText(t('assistant.failures.offline'));
      });

      await test.step('ask Jojo', async () => {
        await app.setDevice({ isOnline: true });
        await sendQuestion(page, app, texts.question);
        await expectText(texts.answer);
      });

      await test.step('confirm the airport trip', async () => {
        await openTab(page, app, 'Home');
        await pressButton(page, t('airport.confirmTitle'));
        await getButton(page, t('airport.confirm')).click();
        await expectText(new RegExp(`^${t('airport.status.confirmed')}$`));
        await goBack(page, app);
      });

      await test.step('sign out', async () => {
        await pressButton(page, t('settings.title'));
        await pressButton(page, t('settings.signOut.title'));
        await getButton(page, t('settings.signOut.title')).click();
        await expectText(t('auth.chooseLanguage'));
        const getAppKeys = () => Object.keys(localStorage).filter((key) => /^tukki\./.test(key));
        await expect.poll(() => page.evaluate(getAppKeys)).toEqual([]);
      });
    });
  });
}
