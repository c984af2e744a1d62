import type { Page } from '@playwright/test';

import type { TabParamList } from '@/models/navigation';

import type { TestApp } from '../harness/testApp';

/** Returns the buttons whose whole spoken label is `name`. */
export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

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
  await getButton(page, app.t('home.shortcuts.Lines')).click();
  await page.getByRole('searchbox').fill(query);
}

/** Goes from Home to the detail of the line whose short name is `name`. */
export async function openLine(page: Page, app: TestApp, name: string) {
  await searchNetwork(page, app, name);
  await pressButton(page, new RegExp(`^${app.t('transit.line', { name })},`));
}

export async function openTab(page: Page, app: TestApp, name: keyof TabParamList) {
  await page.getByRole('tab', { name: app.t(`common.tabs.${name}`) }).click();
}

export async function sendQuestion(page: Page, app: TestApp, question: string) {
  await page.getByRole('textbox', { name: app.t('assistant.inputLabel') }).fill(question);
  await getButton(page, app.t('assistant.send')).click();
}

export async function goBack(page: Page, app: TestApp) {
  await getButton(page, app.t('common.back')).click();
}

/** Scrolls the screen until the heading `name` is at its top. */
export async function scrollToHeading(page: Page, name: string) {
  await page
    .getByRole('heading', { name, exact: true })
    .evaluate((element) => element.scrollIntoView());
}
