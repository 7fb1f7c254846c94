import { formatChinaTimestamp } from '@camelbell/domain';
import type { ReactNode } from 'react';
import { joinFacts } from '../i18n/joinFacts';

interface MessageBubbleProps {
  sender: string;
  sentAt: number;
  side: 'start' | 'end';
  children: ReactNode;
}

export function MessageBubble({ sender, sentAt, side, children }: MessageBubbleProps) {
  return (
    <li className={`message message-${side}`}>
      <p className="meta">{joinFacts(sender, formatChinaTimestamp(sentAt))}</p>
      <div className="user-text">{children}</div>
    </li>
  );
}
