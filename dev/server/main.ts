import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { formatBizNo, formatPhone } from '@inyeon/contract';
import { servePages } from '@inyeon/server/http/pages';
import { smtpMailer } from '@inyeon/server/mail/mailer';
import { runCommand } from '@inyeon/server/startError';
import { startServer, stopOnSignals } from '@inyeon/server/startServer';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { seedDemoOnce } from './demo/seed';
import { DEMO_COMPANY, DEMO_STAFF } from './demo/staff';
import { devPages } from './devPages';
import { readDevSettings } from './settings';
import { CLOSED_BIZ_NO, SmsInbox, printingMailer, standInRegistry } from './standIns';

const { values: flags } = parseArgs({
  options: { 'with-app': { type: 'boolean' }, pages: { type: 'string' } },
});

function printWelcome(url: string): void {
  const logins = Object.values(DEMO_STAFF).map(
    ({ phone, name, role, team }) => `  ${formatPhone(phone)}  ${name}  ${role.padEnd(6)}  ${team ?? ''}`,
  );
  console.log(`
Test logins of ${DEMO_COMPANY.name}; each code is printed here:
${logins.join('\n')}
Business numbers: ${formatBizNo(DEMO_COMPANY.bizNo)} is theirs, ${formatBizNo(CLOSED_BIZ_NO)} is closed, and any other valid one, such as 123-45-67891, makes a company.

API          ${url}/api`);
  if (flags['with-app'] || flags.pages) console.log(`Phone app    ${url}/dev/phone\nPC service   ${url}`);
}

await runCommand(async () => {
  const settings = readDevSettings();
  const sms = new SmsInbox(console.log);
  const pages = devPages(sms);
  if (flags.pages) pages.use(servePages(resolve(flags.pages)));
  // Pages and API share one origin, as they do in production, so that the session cookie works the same.
  if (flags['with-app'])
    pages.use(
      createProxyMiddleware({ target: `http://localhost:${process.env.METRO_PORT ?? 8081}`, ws: true }),
    );

  const gateways = { sms, taxRegistry: standInRegistry, mailer: smtpMailer(settings) ?? printingMailer };
  const server = await startServer({ settings, gateways, pages });
  stopOnSignals(server);

  const url = `http://localhost:${server.port}`;
  await seedDemoOnce(server.services.db, url);
  printWelcome(url);
});
