import { useEffect, useState } from 'react';
import {
  AUTO_RELEASE_DELAY_MS,
  DAY_MS,
  formatChinaTimestamp,
  PAYMENT_TIMEOUT_MS,
  SECOND_MS,
  STALE_LOCATION_MS,
} from '@camelbell/domain';
import { useControlMutation, useControlQuery } from '../control';
import { Panel } from '../Panel';

const CLOCK_STEPS = [
  { label: '+10 min', duration_ms: STALE_LOCATION_MS, effect: 'A silent truck becomes stale' },
  { label: '+30 min', duration_ms: PAYMENT_TIMEOUT_MS, effect: 'Unpaid orders are cancelled' },
  { label: '+24 h', duration_ms: DAY_MS, effect: 'Today’s loads expire' },
  { label: '+72 h', duration_ms: AUTO_RELEASE_DELAY_MS, effect: 'Delivered orders are released' },
];

export function ClockPanel() {
  const status = useControlQuery('getStatus', {});
  const advance = useControlMutation('advanceClock');
  const [systemTime, setSystemTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setSystemTime(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);

  const serverTime = status && formatChinaTimestamp(systemTime + status.clock_offset_ms);
  return (
    <Panel title="China time" accessory={<time>{serverTime}</time>} error={advance.error}>
      <div className="row">
        {CLOCK_STEPS.map(({ label, duration_ms, effect }) => (
          <button
            key={label}
            className="grow"
            title={effect}
            disabled={advance.isPending}
            onClick={() => advance.mutate({ duration_ms })}
          >
            {label}
          </button>
        ))}
      </div>
    </Panel>
  );
}
