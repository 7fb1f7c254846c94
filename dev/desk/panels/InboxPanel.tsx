import { useState } from 'react';
import { formatChinaTimestamp } from '@camelbell/domain';
import type { InboxEntry } from '../../fakes/records';
import { toNationalNumber } from '../../scenario/identifiers';
import { useControlQuery } from '../control';
import { CopyButton } from '../CopyButton';
import { Panel } from '../Panel';

const MAX_VISIBLE_ITEMS = 50;
const INBOX_NAMES = ['SMS', 'Mail', 'Calls'] as const;
type InboxName = (typeof INBOX_NAMES)[number];

const EMPTY_MESSAGES: Record<InboxName, string> = {
  SMS: 'Sign-in codes and order notices arrive here.',
  Mail: 'Mail to support arrives here.',
  Calls: 'Masked calls are listed here.',
};

interface InboxItem extends InboxEntry {
  title: string;
  text: string;
  code?: string | null;
}

function useInboxes(): Record<InboxName, InboxItem[] | undefined> {
  return {
    SMS: useControlQuery('listSms', {})?.map((sms) => ({
      ...sms,
      title: toNationalNumber(sms.phone),
    })),
    Mail: useControlQuery('listMail', {})?.map((mail) => ({ ...mail, title: mail.subject })),
    Calls: useControlQuery('listCalls', {})?.map((call) => ({
      ...call,
      title: toNationalNumber(call.caller_phone),
      text: `Calls ${toNationalNumber(call.callee_phone)} through ${toNationalNumber(call.proxy_number)}`,
    })),
  };
}

export function InboxPanel() {
  const [selectedName, setSelectedName] = useState<InboxName>('SMS');
  const items = useInboxes()[selectedName];

  const inboxButtons = INBOX_NAMES.map((name) => (
    <button key={name} aria-pressed={name === selectedName} onClick={() => setSelectedName(name)}>
      {name}
    </button>
  ));

  return (
    <Panel title="Inbox" accessory={inboxButtons} fillsColumn>
      {items?.length === 0 && <p className="secondary">{EMPTY_MESSAGES[selectedName]}</p>}
      <ul tabIndex={0}>
        {items?.slice(0, MAX_VISIBLE_ITEMS).map(({ id, title, text, code, received_at }) => (
          <li key={id}>
            <div className="row">
              <strong className="grow">{title}</strong>
              {code && <CopyButton value={code} />}
              <span className="secondary timestamp">
                {formatChinaTimestamp(received_at).slice('YYYY-'.length)}
              </span>
            </div>
            <p className="message">{text}</p>
          </li>
        ))}
      </ul>
    </Panel>
  );
}
