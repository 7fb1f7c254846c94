import { useState } from 'react';
import type { Role } from '@camelbell/domain';
import { Header } from './Header';
import { AccountsPanel } from './panels/AccountsPanel';
import { BankPanel } from './panels/BankPanel';
import { ClockPanel } from './panels/ClockPanel';
import { InboxPanel } from './panels/InboxPanel';
import { SignUpPanel } from './panels/SignUpPanel';
import { TruckPanel } from './panels/TruckPanel';
import { PhoneFrame } from './PhoneFrame';
import { renderPage } from './renderPage';
import './desk.css';

function Desk() {
  const [tokens, setTokens] = useState<Partial<Record<Role, string>>>({});
  return (
    <div className="desk">
      <Header />
      <main>
        <div className="column">
          <AccountsPanel
            onSignIn={(device, token) => setTokens((current) => ({ ...current, [device]: token }))}
          />
          <SignUpPanel />
        </div>
        <PhoneFrame device="shipper" title="Shipper’s phone" token={tokens.shipper} />
        <PhoneFrame device="driver" title="Driver’s phone" token={tokens.driver} />
        <div className="column">
          <ClockPanel />
          <TruckPanel />
          <BankPanel />
          <InboxPanel />
        </div>
      </main>
    </div>
  );
}

renderPage(<Desk />);
