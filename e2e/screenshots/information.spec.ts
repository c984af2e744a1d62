import type { Notice } from '@tukki/transit';

import { expect, test } from '../harness/fixtures';
import { goBack, pressButton, scrollToHeading } from '../steps/controls';
import { replaceFeed } from '../steps/feed';

test('FAQ and notices', async ({ app, page, capture }) => {
  await app.open();
  await pressButton(page, app.t('home.shortcuts.Faq'));
  await pressButton(page, /\?$/);
  await capture('faq');

  await page.getByRole('searchbox').fill('L7');
  await pressButton(page, /(nuit|night)\s?\?$/);
  await app.setDevice({ isOnline: false });
  await capture('faq-search-offline');

  await page.getByRole('searchbox').fill('zzzzzz');
  await expect(page.getByText(app.t('faq.noMatchTitle'))).toBeVisible();
  await capture('faq-no-match');

  await app.setDevice({ isOnline: true });
  await goBack(page, app);
  await pressButton(page, /^(Roadworks|Travaux)/);
  await capture('notices');

  // A notice without `lineIds` makes its card throw.
  const malformedNotice = { id: 'N1', validUntil: '2026-12-01T00:00:00Z' } as Notice;
  await replaceFeed(page, app, { notices: [malformedNotice] });
  await expect(page.getByText(app.t('common.errorTitle'))).toBeVisible();
  await capture('render-error');

  await replaceFeed(page, app, { notices: [] });
  await pressButton(page, app.t('common.retry'));
  await expect(page.getByText(app.t('notices.emptyTitle'))).toBeVisible();
  await capture('notices-empty');
});

test('settings', async ({ app, page, capture }) => {
  await app.open();
  await pressButton(page, app.t('settings.title'));
  await capture('settings');

  await scrollToHeading(page, app.t('settings.privacy'));
  await capture('settings-privacy');

  await pressButton(page, app.t('settings.signOut.title'));
  await capture('settings-sign-out');
});
