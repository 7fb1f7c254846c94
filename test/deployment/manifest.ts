import assert from 'node:assert/strict';

interface Endpoint {
  region: string;
  availableMemoryMb: number;
  secretEnvironmentVariables: { key: string }[];
  callableTrigger?: object;
  scheduleTrigger?: { schedule: string; timeZone?: string };
}

const SECRET_NAMES = ['GATEWAY_SECRET', 'HASH_KEY', 'SMTP_PASSWORD'];

const EXPECTED_TRIGGERS = {
  requestCode: 'callable',
  verifyCode: 'callable',
  app: 'callable',
  support: 'callable',
  console: 'https',
  sweep: 'every 1 minutes',
  reconcile: 'every day 03:00',
};

function describeTrigger({ callableTrigger, scheduleTrigger }: Endpoint): string {
  return scheduleTrigger?.schedule ?? (callableTrigger ? 'callable' : 'https');
}

export function assertManifest({ endpoints }: { endpoints: Record<string, Endpoint> }): void {
  const entries = Object.entries(endpoints);
  const triggers = entries.map(([name, endpoint]) => [name, describeTrigger(endpoint)]);
  assert.deepEqual(Object.fromEntries(triggers), EXPECTED_TRIGGERS);
  assert.equal(endpoints.reconcile?.scheduleTrigger?.timeZone, 'Asia/Shanghai');

  for (const [name, endpoint] of entries) {
    const secretNames = endpoint.secretEnvironmentVariables.map(({ key }) => key);
    assert.deepEqual(secretNames, name === 'console' ? [] : SECRET_NAMES, `secrets of ${name}`);
    assert.equal(endpoint.region, '{{ params.REGION }}', `region of ${name}`);
    assert.equal(endpoint.availableMemoryMb, 1024, `memory of ${name}`);
  }
}
