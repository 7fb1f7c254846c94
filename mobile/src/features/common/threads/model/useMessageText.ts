import { getOtherRole, type Message, type Thread } from '@camelbell/domain';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { useRole } from '@/shared/session';
import { getEventKey } from '../lib/history';

/** Returns a function that formats any message of `thread` as one line for the user. */
export function useMessageText(thread: Thread): (message: Message) => string {
  const { t } = useTranslation('threads');
  const { t: translateEvent } = useTranslation('threadEvents');
  const { formatPartyName, formatYuan } = useFormat();
  const role = useRole();
  const otherRole = getOtherRole(role);

  return ({ content, from_role: fromRole }) => {
    const isOwn = fromRole === role;
    switch (content.kind) {
      case 'text':
        return isOwn ? t('list.ownText', { text: content.text }) : content.text;
      case 'offer':
        return t(isOwn ? `list.ownOffer.${role}` : `list.offerFrom.${otherRole}`, {
          amount: formatYuan(content.price_cny),
        });
      case 'event':
        return translateEvent(getEventKey(content.event, fromRole, role), {
          name: formatPartyName(thread[otherRole]),
        });
    }
  };
}
