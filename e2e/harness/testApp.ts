import type { Page } from '@playwright/test';
import type { Locale } from '@tukki/transit';

import type { DeviceState } from '@/dev/controls/deviceState';
import type {} from '@/dev/controls/testBridge';
import demo from '@/dev/network/demo.json';
import { i18n } from '@/locales';

import { TEST_DATE, type TestServer } from './testServer';

/** Those of a phone with a notch and a home bar. */
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

interface OpenOptions {
  /** Null leaves a fresh install on Welcome. */
  login?: string | null;
  /** The server's time when the rider signs in. */
  time?: string;
  date?: string;
  /** By default location is granted, 260 m from stop S1. */
  device?: Partial<DeviceState>;
}

/** Drives the dev entry in `page`, against `server`. */
export function createTestApp(
  page: Page,
  server: TestServer,
  { locale, fontScale }: { locale: Locale; fontScale: number | null },
) {
  /** `METHOD /path?query` of each request that the app has sent to the server. */
  const requestLines: string[] = [];
  page.on('request', (request) => {
    if (request.url().startsWith(server.url)) {
      requestLines.push(`${request.method()} ${request.url().slice(server.url.length)}`);
    }
  });

  async function loadPage() {
    await page.goto(process.env.E2E_APP_URL!);
    await page.getByRole('button').or(page.getByRole('tab')).first().waitFor({ timeout: 120_000 });
  }

  /** Sends every active query again, without waiting for its interval. */
  const refresh = () => page.evaluate(() => tukkiDev.refreshQueries());

  return {
    locale,
    /** Translates into the test's language. */
    t: i18n.getFixedT(locale),
    requestLines,
    refresh,
    /** Closes and opens the app. Its storage and the simulated phone stay. */
    restart: loadPage,

    /** Installs the app and signs in, which leads to Home. */
    async open({ login = demo.logins.rider, time = '10:00', date, device }: OpenOptions = {}) {
      const devToolsSession = await page.context().newCDPSession(page);
      await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', {
        insets: SAFE_AREA_INSETS,
      });
      const defaults = { apiUrl: server.url, isPanelVisible: false, locationAccess: 'granted' };
      await page.addInitScript(
        (state) => (localStorage['dev.device'] ??= JSON.stringify({ state, version: 0 })),
        { ...defaults, fontScale, ...device },
      );
      await loadPage();
      await server.setTime(time, date);
      if (login === null) return;
      await page.evaluate((rider) => tukkiDev.signIn(rider.login, rider.locale), { login, locale });
    },

    /** Changes the simulated phone: `{ isOnline: false }`, `{ position }`, `{ locationAccess }`. */
    setDevice: (changes: Partial<DeviceState>) =>
      page.evaluate((deviceChanges) => tukkiDev.setDevice(deviceChanges), changes),

    /** Moves the server's clock, and lets the app learn of it. */
    async setTime(time: string, date = TEST_DATE) {
      await server.setTime(time, date);
      await refresh();
    },

    /**
     * Answers the requests whose path starts with `path` by a `status` error, or never when `status`
     * is `pending`. Returns the function that lets them through again.
     */
    async interceptRequests(path: string, status: number | 'pending') {
      const isMatch = (url: URL) => url.href.startsWith(server.url + path);
      await page.route(isMatch, async (route) => {
        if (status === 'pending') return;
        await route.fulfill({ status, json: { status, code: 'test_failure' } });
      });
      return () => page.unroute(isMatch);
    },
  };
}

export type TestApp = ReturnType<typeof createTestApp>;
