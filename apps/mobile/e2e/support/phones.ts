import type { CDPSession, Page } from '@playwright/test';

export const ANIMATION_TIMEOUT_MS = 600;
export const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
};
export const LARGE_PHONE = {
  viewport: { width: 430, height: 932 },
  insets: { top: 59, bottom: 34 },
};

/** Gives `page` the size and the safe area of a phone, and waits for the resulting animations. */
export async function emulatePhone(
  page: Page,
  devTools: CDPSession,
  { viewport, insets }: typeof SMALL_PHONE,
): Promise<void> {
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(viewport);
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
}
