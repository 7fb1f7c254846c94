import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { describe, expect } from 'vitest';
import { ROOT_DIRECTORY } from '../../../dev/runner/paths';
import type { TestWorld } from '../../support';
import { getRefusal, test } from '../../support';

/** The script inherits FIRESTORE_EMULATOR_HOST and the loopback settings of the world. */
function runStaffScript(world: TestWorld, args: string[]) {
  const npmArguments = ['run', 'staff', '--', ...args, '--project', world.projectId];
  return promisify(execFile)('npm', npmArguments, { cwd: ROOT_DIRECTORY });
}

describe.concurrent('npm run staff', () => {
  test('grants the role to a number that then signs in by SMS', async ({ world }) => {
    await runStaffScript(world, ['grant', '--phone', '186 1234 5678', '--name', '小周']);

    const { id } = await world.signIn('+8618612345678');

    expect(await world.service.callSupport(id, 'getStaffProfile', {})).toEqual({ name: '小周' });
  });

  test('revokes the role of a signed-in staff member', async ({ world }) => {
    const staff = await world.getStaff();

    await runStaffScript(world, ['revoke', '--phone', staff.phone]);

    expect(await getRefusal(staff.call('getStaffProfile', {}))).toEqual({ code: 'forbidden' });
  });

  test('fails on a malformed number and names the cause', async ({ world }) => {
    const run = runStaffScript(world, ['grant', '--phone', '186123', '--name', '小周']);

    await expect(run).rejects.toThrow('phone_too_short');
  });
});
