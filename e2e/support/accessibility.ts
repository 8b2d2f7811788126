import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { waitUntilStable } from './screenshots';

export async function auditAccessibility(page: Page): Promise<void> {
  for (const appearance of ['light', 'dark'] as const) {
    await page.evaluate((value) => window.preferencesStore.setState({ appearance: value }), appearance);
    await waitUntilStable(page);
    // Legacy mode analyses in place, without a second page; the app has no frames.
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const findings = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
    expect(findings, `serious axe findings in ${appearance} mode`).toEqual([]);
  }
}
