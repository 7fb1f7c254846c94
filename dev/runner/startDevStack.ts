import {
  DEFAULT_PORTS,
  getConsoleUrl,
  getLoopbackUrl,
  getStandaloneAppUrl,
} from '../control/addresses';
import { INBOX_TABLES } from '../fakes/inboxes';
import type { SmsRecord } from '../fakes/records';
import { runSupervised, waitUntilStopped } from './runSupervised';
import { startStack } from './stack';

void runSupervised(DEFAULT_PORTS.devStack, async (supervisor) => {
  const { ports, paths } = supervisor;
  console.log('Starting the emulators, the app and the console. This takes about a minute.');
  const dataset = await startStack(supervisor, 'dev');

  dataset.store.watchTable<SmsRecord>(INBOX_TABLES.sms, ({ phone, code }) => {
    if (code) console.log(`Sign-in code for ${phone}: ${code}`);
  });
  supervisor.addCleanup(() => console.log('\nSaving the data and stopping.'));
  console.log(`
Camelbell is ready.

  Dev desk         ${getLoopbackUrl(ports.desk)}/
  App              ${getStandaloneAppUrl(ports)}
  Support console  ${getConsoleUrl(ports)}

Logs are in ${paths.logs}. Ctrl-C stops everything and keeps the data.
`);
  await waitUntilStopped(supervisor);
});
