import type { Browser, BrowserContextOptions, Page } from '@playwright/test';

import type { PushPermission } from '@/lib/platform/push-gateway';

import type { Credentials } from './sample-data/api-session';

export interface PhoneOptions extends BrowserContextOptions {
  appUrl: string;
  apiUrl: string;
  pushPermission?: PushPermission;
}

const PHONE_CONTEXT_OPTIONS: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: process.env.SAVE_SCREENSHOTS === '1' ? 2 : 1,
  hasTouch: true,
  isMobile: true,
  locale: 'en-US',
  timezoneId: 'America/New_York',
  reducedMotion: 'reduce',
  permissions: ['clipboard-read', 'clipboard-write'],
};
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

/** Opens a page that stands for one phone, with storage of its own. */
export async function openPhonePage(
  browser: Browser,
  { appUrl, apiUrl, pushPermission, ...contextOptions }: PhoneOptions,
): Promise<Page> {
  const context = await browser.newContext({
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: appUrl,
    ...contextOptions,
  });
  await context.addInitScript((globals) => Object.assign(globalThis, globals), {
    homestandApiUrl: apiUrl,
    homestandPushPermission: pushPermission,
  });
  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  return page;
}

/** Signs in by password from the Sign in screen. */
export async function signIn(page: Page, { email, password }: Credentials): Promise<void> {
  await page.goto('/');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Use a password' }).click();
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.waitForURL((url) => url.pathname !== '/sign-in');
}
