import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

/** A lock conflict costs about 3 s on the emulator, and race tests cause several. */
const EMULATOR_TEST_TIMEOUT_MS = 60_000;

const MOBILE_ALIAS = { '@': fileURLToPath(new URL('mobile/src', import.meta.url)) };

function defineEmulatorProject(name: string) {
  return {
    resolve: { alias: MOBILE_ALIAS },
    test: {
      name,
      include: [`test/${name}/**/*.test.ts`],
      globalSetup: 'test/support/globalSetup.ts',
      // Each test has a Firestore project of its own, so files can share their loaded modules.
      isolate: false,
      testTimeout: EMULATOR_TEST_TIMEOUT_MS,
      hookTimeout: EMULATOR_TEST_TIMEOUT_MS,
    },
  };
}

export default defineConfig({
  test: {
    // The default on two cores is one worker, which would mostly wait for the emulator.
    maxWorkers: 4,
    silent: 'passed-only',
    projects: [
      {
        resolve: { alias: MOBILE_ALIAS },
        test: {
          name: 'unit',
          include: ['{domain,functions,mobile,console,dev,test/support}/**/*.test.ts'],
          exclude: ['**/node_modules/**', 'dev/state/**'],
          testTimeout: 30_000,
        },
      },
      ...['rules', 'server', 'simulation'].map(defineEmulatorProject),
    ],
  },
});
