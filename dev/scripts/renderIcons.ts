import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { getLaunchOptions } from '../../e2e/harness/chromium';

/** Android shows the middle two thirds of an adaptive icon. */
const ADAPTIVE_VIEW_BOX = '-50 -50 300 300';

const ICONS = [
  { name: 'icon', source: 'mascot', size: 1024, viewBox: '8 14 186 186' },
  { name: 'adaptive-icon', source: 'mascot', size: 1024, viewBox: ADAPTIVE_VIEW_BOX },
  { name: 'monochrome-icon', source: 'silhouette', size: 1024, viewBox: '-62 -62 336 336' },
  { name: 'notification-icon', source: 'silhouette', size: 96, viewBox: '27 27 164 164' },
  { name: 'splash-icon', source: 'mascot', size: 1024, viewBox: '0 0 200 200', isRound: true },
];

/** Renders the PNG files of `assets/` from its SVG files. Run it from the repository root. */
async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  for (const { name, source, size, viewBox, isRound } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    const svg = readFileSync(`assets/${source}.svg`, 'utf8').replace(
      /viewBox=".*?"/,
      `viewBox="${viewBox}" style="display: block; border-radius: ${isRound ? '50%' : 0}"`,
    );
    await page.setContent(`<body style="margin: 0">${svg}</body>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
