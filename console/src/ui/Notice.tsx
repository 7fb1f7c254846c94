import type { ReactNode } from 'react';

export type Tone = 'success' | 'warning' | 'danger' | 'info' | 'progress' | 'neutral';

interface TonedProps {
  tone: Tone;
  children: ReactNode;
}

export function Notice({ tone, children }: TonedProps) {
  return (
    <div className={`notice tone-${tone}`} role={tone === 'danger' ? 'alert' : undefined}>
      {children}
    </div>
  );
}

export function Badge({ tone, children }: TonedProps) {
  return <span className={`badge tone-${tone}`}>{children}</span>;
}
