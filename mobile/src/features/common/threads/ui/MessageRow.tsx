import type { Thread } from '@camelbell/domain';
import { useFormat } from '@/shared/format';
import { useRole } from '@/shared/session';
import { createStyles } from '@/shared/theme';
import { Badge, Row, Stack, Text } from '@/shared/ui';
import type { HistoryRow } from '../lib/history';
import type { CargoValueState } from '../model/useCargoValue';
import { useMessageText } from '../model/useMessageText';
import { OfferBubble } from './OfferBubble';
import { TextBubble } from './TextBubble';

interface MessageRowProps {
  row: HistoryRow;
  thread: Thread;
  cargoValue: CargoValueState;
  now: number;
}

export function MessageRow({ row, thread, cargoValue, now }: MessageRowProps) {
  const { formatDay, formatTime } = useFormat();
  const getMessageText = useMessageText(thread);
  const styles = useStyles();
  const { message, startsDay, offerOutcome } = row;
  const { content } = message;
  const isOwn = useRole() === message.from_role;

  return (
    <Stack style={styles.row}>
      {startsDay && (
        <Row justify="center">
          <Badge label={formatDay(message.created_at, now)} />
        </Row>
      )}
      {content.kind === 'event' ? (
        <Text
          variant={content.event === 'booked' ? 'label' : 'meta'}
          tone={content.event === 'booked' ? 'success' : 'secondary'}
          align="center"
        >
          {getMessageText(message)}
        </Text>
      ) : (
        <Row align="flex-end" style={isOwn && styles.own}>
          {content.kind === 'text' && <TextBubble text={content.text} isOwn={isOwn} />}
          {content.kind === 'offer' && offerOutcome !== null && (
            <OfferBubble
              offer={content}
              outcome={offerOutcome}
              isOwn={isOwn}
              cargoValue={cargoValue}
            />
          )}
          <Text variant="meta" tone="secondary" style={styles.time}>
            {formatTime(message.created_at)}
          </Text>
        </Row>
      )}
    </Stack>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  own: { flexDirection: 'row-reverse' },
  time: { flexShrink: 0 },
}));
