import type { UserSummary } from '@camelbell/domain';
import { Link } from 'react-router';
import { useTranslation } from '../../i18n';
import { useFormat } from '../../i18n/useFormat';
import { Badge } from '../../ui';

export function UserLink({ user }: { user: UserSummary }) {
  const { t } = useTranslation();
  const { formatPhone, formatUserName } = useFormat();
  return (
    <span className="row">
      <Link to={`/users/${user.id}`}>{formatUserName(user)}</Link>
      {formatPhone(user.phone)}
      {user.suspended && <Badge tone="danger">{t('users.suspended')}</Badge>}
    </span>
  );
}
