import type { ReactNode } from 'react';
import { Row, Text } from '../base';

export interface BadgeRowProps {
  /** One or more badges, on the left. */
  badge?: ReactNode;
  /** An age or a countdown, on the right. */
  time?: string;
}

/** The first row of a card. Renders nothing without `badge` and `time`. */
export function BadgeRow({ badge, time }: BadgeRowProps) {
  if (!badge && !time) return null;
  return (
    <Row>
      <Row flex wrap gap="xs">
        {badge}
      </Row>
      <Text variant="meta" tone="secondary">
        {time}
      </Text>
    </Row>
  );
}
