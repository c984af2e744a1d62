import type { Page } from '@playwright/test';

import type { TestApp } from '../harness/testApp';

/** Drives the Departure tab, in the test's language. */
export function createTripSearch(page: Page, { t }: TestApp) {
  const picker = page.getByRole('dialog');

  async function openPicker(field: 'from' | 'to') {
    const name = new RegExp(`^${t(`departure.fields.${field}`)},`);
    await page.getByRole('button', { name }).click();
  }

  async function openTimePicker() {
    await page.getByRole('button', { name: t('departure.time.label') }).click();
  }

  return {
    openPicker,
    openTimePicker,
    results: page.getByRole('button', { name: /^Li\w+ L\d+, .*\d\d:\d\d/ }),
    openTab: () => page.getByRole('tab', { name: t('common.tabs.Departure') }).click(),

    /** Types `query` and takes the first match: a stop for `from`, a venue if any for `to`. */
    async chooseEndpoint(field: 'from' | 'to', query: string) {
      await openPicker(field);
      await picker.getByRole('searchbox').fill(query);
      await picker.getByRole('button', { name: /· L\d/ }).first().click();
      await picker.waitFor({ state: 'hidden' });
    },

    /** Confirms a whole hour of today in the open time picker. */
    async chooseHour(hours: number) {
      await picker.getByRole('radio', { name: t('formats.hours', { hours }), exact: true }).click();
      await picker
        .getByRole('radio', { name: t('formats.minutes', { minutes: 0 }), exact: true })
        .click();
      await picker.getByRole('button', { name: /\d\d:00$/ }).click();
    },
  };
}
