import { DEFAULT_PORTS } from '../control/addresses';
import { runSupervised, waitUntilStopped } from './runSupervised';
import { startStack } from './stack';

void runSupervised(DEFAULT_PORTS.testStack, async (supervisor) => {
  await startStack(supervisor, 'test');
  await waitUntilStopped(supervisor);
});
