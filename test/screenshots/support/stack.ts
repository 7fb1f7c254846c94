import { DAY_MS, getChinaDayStart, HOUR_MS } from '@camelbell/domain';
import { callControl } from '../../e2e/support';

const START_HOUR = 10;

/** Empties the stack and sets its clock to tomorrow's `START_HOUR` in China. */
export async function resetStack(): Promise<void> {
  await callControl('resetData', {});
  const now = Date.now();
  const startTime = getChinaDayStart(now) + DAY_MS + START_HOUR * HOUR_MS;
  await callControl('advanceClock', { duration_ms: startTime - now });
}
