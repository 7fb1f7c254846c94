import type { Role } from '@camelbell/domain';
import { getConsoleUrl } from '../../control/addresses';
import type { SampleAccount } from '../../control/contract';
import { toNationalNumber } from '../../scenario/identifiers';
import { stackPorts, useControlMutation, useControlQuery } from '../control';
import { CopyButton } from '../CopyButton';
import { Panel } from '../Panel';

export function AccountsPanel({ onSignIn }: { onSignIn: (device: Role, token: string) => void }) {
  const accounts = useControlQuery('listSampleAccounts', {});
  const signIn = useControlMutation('signIn');

  function signInAccount({ phone, role }: SampleAccount) {
    signIn.mutate(
      { phone },
      {
        onSuccess({ token }) {
          if (role === 'staff') window.open(getConsoleUrl(stackPorts, token));
          else onSignIn(role, token);
        },
      },
    );
  }

  return (
    <Panel title="Sample accounts" error={signIn.error} fillsColumn>
      {accounts?.length === 0 && <p className="secondary">This stack has no sample data.</p>}
      <ul>
        {accounts?.map((account) => (
          <li key={account.phone} className="row">
            <div className="grow">
              <div className="row">
                <strong lang="zh">{account.name}</strong>
                <CopyButton value={toNationalNumber(account.phone)} />
              </div>
              <p className="secondary">
                <span className={`role ${account.role}`}>{account.role}</span> {account.description}
              </p>
              {account.id_number && (
                <p className="secondary">
                  ID <CopyButton value={account.id_number} />
                </p>
              )}
            </div>
            <button
              aria-label={`Sign in as ${account.name}`}
              title="Requests a code, reads it from the inbox and verifies it"
              disabled={signIn.isPending}
              onClick={() => signInAccount(account)}
            >
              Sign in
            </button>
          </li>
        ))}
      </ul>
    </Panel>
  );
}
