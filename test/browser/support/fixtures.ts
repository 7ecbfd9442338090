import { AxeBuilder } from '@axe-core/playwright';
import { servePages } from '@inyeon/server/http/pages';
import { test as base, expect } from '@playwright/test';
import type { BrowserContext, BrowserContextOptions, ConsoleMessage, Locator, Page } from '@playwright/test';
import { devPages } from '../../../dev/server/devPages';
import { SmsInbox } from '../../../dev/server/standIns';
import { addOffice } from '../../support/people';
import type { Office } from '../../support/people';
import { startTestServer } from '../../support/server';
import type { TestServer } from '../../support/server';
import { BUILDS, PC, PHONE, signIn } from './chromium';

export { expect };

type Open = (
  person: { token: string } | null,
  path?: string,
  options?: BrowserContextOptions,
) => Promise<Page>;

interface Fixtures {
  /** A new company with its people. */
  office: Office;
  /** A browser of the person's own (null for nobody's) showing the phone app: the dev build, 360 wide. */
  openPhone: Open;
  /** The same for the PC service: the product's build, 1440 wide. */
  openPc: Open;
  opener: (build: keyof typeof BUILDS, device: BrowserContextOptions) => Open;
}

const PRODUCT_COOKIE = 'product_build';

// Chromium logs every refusal and dropped connection itself, however well the app handles it.
const isFault = (message: ConsoleMessage) =>
  message.type() === 'error' &&
  !(
    message.text().startsWith('Failed to load resource') &&
    (message.location().url.includes('/api/') || message.text().includes('net::'))
  );

export const test = base.extend<Fixtures, { server: TestServer }>({
  server: [
    async ({ browserName: _ }, use) => {
      const sms = new SmsInbox();
      const [dev, product] = [servePages(BUILDS.dev), servePages(BUILDS.product)];
      const pages = devPages(sms).use((request, response, next) =>
        (request.headers.cookie?.includes(PRODUCT_COOKIE) ? product : dev)(request, response, next),
      );
      const server = await startTestServer({ recognise: true, pages, gateways: { sms } });
      await use({ ...server, sms });
      await server.stop();
    },
    { scope: 'worker' },
  ],

  office: async ({ server }, use) => use(await addOffice(server)),

  opener: async ({ browser, server }, use) => {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];
    await use((build, device) => async (person, path = '/', options = {}) => {
      const context = await browser.newContext({ ...device, baseURL: server.url, ...options });
      contexts.push(context);
      context.on('console', (message) => isFault(message) && faults.push(message.text()));
      context.on('weberror', (thrown) => faults.push(String(thrown.error().stack)));
      if (build === 'product')
        await context.addCookies([{ name: PRODUCT_COOKIE, value: '1', url: server.url }]);
      if (person) await signIn(context, server.url, person.token);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults, 'errors in the console').toEqual([]);
  },
  openPhone: ({ opener }, use) => use(opener('dev', PHONE)),
  openPc: ({ opener }, use) => use(opener('product', PC)),
});

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

/** Fails on whatever axe rates serious or critical. */
export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  const grave = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(grave.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
}

/** Presses a control that opens the file picker, and answers it. */
export async function chooseFiles(control: Locator, files: Parameters<Locator['setInputFiles']>[0]) {
  const [chooser] = await Promise.all([control.page().waitForEvent('filechooser'), control.click()]);
  await chooser.setFiles(files);
}
