import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { loadSmsSender } from './entry/loadSmsSender';
import { nationalTaxService } from './entry/taxRegistry';
import { servePages } from './http/pages';
import { smtpMailer } from './mail/mailer';
import { ProductionSettings, readSettings } from './settings';
import { runCommand } from './startError';
import { startServer, stopOnSignals } from './startServer';

const PC_SERVICE = fileURLToPath(new URL('../../app/dist', import.meta.url));

await runCommand(async () => {
  const settings = readSettings(ProductionSettings, process.env);
  const gateways = {
    sms: await loadSmsSender(settings.SMS_SENDER_MODULE),
    taxRegistry: nationalTaxService(settings.TAX_REGISTRY_URL, settings.TAX_REGISTRY_KEY),
    mailer: smtpMailer(settings),
  };
  const server = await startServer({ settings, gateways, pages: servePages(PC_SERVICE) });
  stopOnSignals(server);

  const { log } = server.services;
  if (server.port && !existsSync(PC_SERVICE)) log.warn('The PC service is not built. Run: npm run build');
  log.info({ port: server.port, role: settings.SERVER_ROLE }, 'ready');
});
