import { test as baseTest, type BrowserContext, expect, type Page } from '@playwright/test';

import { TOKENS_KEY } from '@/lib/storage/token-storage';
import type { Coordinates, TokenPair } from '@/types/api';

interface AppOptions {
  tokens?: TokenPair;
  position?: Coordinates;
  isLocationDenied?: boolean;
  /** Runs before the app loads. */
  preparePage?: (page: Page) => Promise<unknown>;
}

/** `openApp` launches the preview as one phone. Any warning or error in its console fails the test. */
export const test = baseTest.extend<{ openApp: (options: AppOptions) => Promise<Page> }>({
  async openApp({ browser }, provideFixture) {
    const contexts: BrowserContext[] = [];
    const consoleProblems: string[] = [];

    await provideFixture(async (options) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      recordConsoleProblems(page, consoleProblems);
      await loadApp(page, options);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect([...new Set(consoleProblems)]).toEqual([]);
  },
});

async function loadApp(
  page: Page,
  { tokens, position, isLocationDenied, preparePage }: AppOptions,
): Promise<void> {
  if (tokens) {
    const entry = { key: `secureStorage.${TOKENS_KEY}`, value: JSON.stringify(tokens) };
    await page.addInitScript(({ key, value }) => sessionStorage.setItem(key, value), entry);
  }
  await preparePage?.(page);
  const positionQuery = position ? `lat=${position.lat}&lng=${position.lng}` : '';
  await page.goto(`/?${isLocationDenied ? 'denyLocation' : positionQuery}`);
  // The stand-in for system notifications would cover the header's buttons.
  await page.addStyleTag({
    content: '[data-testid=notification-overlay] { display: none !important }',
  });
}

function recordConsoleProblems(page: Page, problems: string[]): void {
  page.on('pageerror', (error) => problems.push(error.message));
  page.on('console', (message) => {
    // The browser's own reports of failed requests have no arguments, and some tests cause them.
    const isFromScript = message.args().length > 0;
    if (isFromScript && ['warning', 'error'].includes(message.type()))
      problems.push(message.text());
  });
}
