import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
/** This rule concerns a browser's keyboard; a phone's screen reader scrolls any scroll view. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

/** WCAG 2.5.8 exempts map pins, whose position is essential; the map's list offers each of them. */
function isExempt(ruleId: string, html: string) {
  return ruleId === 'target-size' && html.includes('data-testid="map-marker"');
}

/** Returns one line per element that breaks a WCAG A or AA rule. */
export async function findAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes
      .filter(({ html }) => !isExempt(id, html))
      .map(({ html, failureSummary }) => `${id}: ${html.slice(0, 300)}\n${failureSummary}`),
  );
}
