import { expect, vi } from 'vitest';
import { test } from '../support';
import { formatCounts } from './report';
import { runSimulation } from './runSimulation';

vi.mock('firebase-functions/logger');

const TIMEOUT_MS = 300_000;

test(
  'the handlers agree with the model for 150 random steps',
  { timeout: TIMEOUT_MS },
  async ({ world }) => {
    const { rowCounts } = await runSimulation(world, { seed: 1, stepCount: 150 });

    console.log(formatCounts(rowCounts));
    expect(rowCounts['awaiting_payment: pay']).toBeGreaterThan(0);
  },
);
