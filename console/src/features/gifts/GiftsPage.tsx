import { formatInteger } from '@camelbell/domain';
import { NavLink, useParams } from 'react-router';
import { usePagedQuery } from '../../api/queries';
import { useLanguage, useTranslation } from '../../i18n';
import { Badge, MasterDetail, Page } from '../../ui';
import { GiftForm } from './GiftForm';

export function GiftsPage() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { giftId } = useParams();
  const query = usePagedQuery('listGifts', {});
  const selectedGift = query.data?.find(({ id }) => id === giftId);
  return (
    <Page title={t('gifts.title')}>
      <MasterDetail
        query={query}
        emptyText={t('gifts.empty')}
        detail={<GiftForm key={selectedGift?.id} gift={selectedGift} />}
        renderLink={(gift) => (
          <NavLink key={gift.id} to={`/gifts/${gift.id}`}>
            <strong>{language === 'zh' ? gift.name : gift.name_en}</strong>
            <span className="row row-spread meta">
              {t('gifts.points', { count: gift.points_cost })}
              <Badge tone={gift.stock === 0 ? 'danger' : 'neutral'}>
                {t('gifts.stock', { stock: formatInteger(gift.stock) })}
              </Badge>
            </span>
          </NavLink>
        )}
      />
    </Page>
  );
}
