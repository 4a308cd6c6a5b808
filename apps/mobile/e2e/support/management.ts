import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { promisify } from 'node:util';

import type { Page } from '@playwright/test';

import { API_URL } from '@/test-support/server/backend-settings';

/** Runs a manage.py command, and returns what it printed. */
export async function runManagementCommand(args: string[]): Promise<string> {
  const cwd = path.join(__dirname, '../../../server');
  const { stdout } = await promisify(execFile)('uv', ['run', 'python', 'manage.py', ...args], {
    cwd,
  });
  return stdout.trim();
}

export async function openReportQueue(page: Page): Promise<void> {
  const login = `moderator-${randomUUID().slice(0, 8)}`;
  const password = await runManagementCommand(['create_moderator', login]);
  await page.goto(`${API_URL}/admin/`);
  await page.locator('[name=username]').fill(login);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Log in' }).click();
  await page.getByRole('link', { name: 'Reports' }).click();
}
