import { copyFileSync, existsSync, mkdirSync, renameSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { API_PATH } from '@inyeon/contract';
import { SESSION_COOKIE } from '@inyeon/server/http/credentials';
import type { BrowserContext } from '@playwright/test';
import { samplePath } from '../../support/sampleCards';

const ROOT = join(import.meta.dirname, '../../..');

/** The dev entry's export stands in for a phone when narrow; the product's is the PC service. */
export const BUILDS = { dev: join(ROOT, 'dev/dist'), product: join(ROOT, 'app/dist') };

const IN_SEOUL = { locale: 'ko-KR', timezoneId: 'Asia/Seoul' };
export const PHONE = { ...IN_SEOUL, viewport: { width: 360, height: 760 }, permissions: ['camera'] };
export const PC = { ...IN_SEOUL, viewport: { width: 1440, height: 900 } };

function findChromium() {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => ['chromium', 'chromium-browser'].map((name) => join(folder, name)));
  const path = process.env.CHROMIUM_PATH || onPath.find(existsSync);
  if (!path) throw new Error('Install Chromium, or set CHROMIUM_PATH to where it is');
  return path;
}

// The address bar's pop-ups cost each new window a second of CPU. This list takes the place of Playwright's own.
const UNWANTED_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'AimEnabled',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'Translate',
];

/** Chromium, with a camera that shows a photo from dev/cards. */
export function launchOptions(card = 'construction') {
  const film = join(ROOT, '.cache', `${card}.mjpeg`);
  mkdirSync(join(ROOT, '.cache'), { recursive: true });
  // Each worker comes here, perhaps while another's browser is showing the film, so it is replaced whole.
  copyFileSync(samplePath(card), film + process.pid);
  renameSync(film + process.pid, film);
  return {
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      `--disable-features=${UNWANTED_FEATURES.join()}`,
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${film}`,
    ],
  };
}

/** Leaves a browser as verifying a phone would: with the cookie, and the app's note that it has one. */
export async function signIn(context: BrowserContext, serverUrl: string, token: string) {
  const domain = new URL(serverUrl).hostname;
  await context.addCookies([{ name: SESSION_COOKIE, value: token, domain, path: API_PATH, httpOnly: true }]);
  await context.addInitScript((origin) => {
    const value = { status: 'verified', me: null, ending: null };
    if (location.origin === origin) localStorage['device\\session'] ??= JSON.stringify({ version: 1, value });
  }, serverUrl);
}
