import type { Page } from '@playwright/test';

import type { TestApp } from '../harness/testApp';

/** Presses the first button whose spoken label contains `name`. */
export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name }).first().click();
}

export async function submitAccreditationNumber(page: Page, app: TestApp, input: string) {
  await page.getByRole('textbox', { name: app.t('auth.numberLabel') }).fill(input);
  await page.keyboard.press('Enter');
}

/** Goes from Home to the Lines screen and types `query`. */
export async function searchNetwork(page: Page, app: TestApp, query: string) {
  await page.getByRole('button', { name: app.t('home.shortcuts.Lines'), exact: true }).click();
  await page.getByRole('searchbox').fill(query);
}

/** Goes from Home to the detail of the line whose short name is `name`. */
export async function openLine(page: Page, app: TestApp, name: string) {
  await searchNetwork(page, app, name);
  await pressButton(page, new RegExp(`^${app.t('transit.line', { name })},`));
}

export async function goBack(page: Page, app: TestApp) {
  await page.getByRole('button', { name: app.t('common.back'), exact: true }).click();
}

/** Scrolls the screen until the heading `name` is at its top. */
export async function scrollToHeading(page: Page, name: string) {
  await page
    .getByRole('heading', { name, exact: true })
    .evaluate((element) => element.scrollIntoView());
}
