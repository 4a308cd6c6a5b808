import type { FullConfig } from '@playwright/test';

/** Requests the bundle once, so that Metro's first build does not count against a test's timeout. */
export default async function buildPreview({ webServer }: FullConfig): Promise<void> {
  const previewUrl = String(webServer?.url);
  const html = await (await fetch(previewUrl)).text();
  const bundlePath = String(/<script src="([^"]+)"/.exec(html)?.[1]);
  const response = await fetch(new URL(bundlePath, previewUrl));
  const body = await response.text();
  if (!response.ok) throw new Error(`Metro could not build ${bundlePath}: ${body}`);
}
