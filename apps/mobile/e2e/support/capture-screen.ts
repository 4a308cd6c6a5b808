import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { getText } from './actions';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../../.output/screenshots');
const ANIMATION_TIMEOUT_MS = 600;
const PHONES = [
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
];

/** Waits for `expectedText`, then saves the screen on both phones in both schemes and runs axe. */
export async function captureScreen(
  page: Page,
  name: string,
  expectedText: string | RegExp,
): Promise<void> {
  await expect(getText(page, expectedText)).toBeVisible();
  // A page that is still rendering can miss the change of colour scheme.
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  const devTools = await page.context().newCDPSession(page);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    for (const { viewport, insets } of PHONES) {
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.setViewportSize(viewport);
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${viewport.width}-${colorScheme}`, `${name}.png`),
      });
    }
    expect.soft(await findSeriousViolations(page), `axe on ${name} (${colorScheme})`).toEqual([]);
  }
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}
