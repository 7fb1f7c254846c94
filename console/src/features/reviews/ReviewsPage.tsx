import { NavLink, useParams } from 'react-router';
import { usePagedQuery } from '../../api/queries';
import { useTranslation } from '../../i18n';
import { joinFacts } from '../../i18n/joinFacts';
import { MasterDetail, Page, Timestamp } from '../../ui';
import { getNextReviewPath } from './nextReview';
import { ReviewDetail } from './ReviewDetail';

export function ReviewsPage() {
  const { t } = useTranslation();
  const { reviewId } = useParams();
  const query = usePagedQuery('listReviews', {});
  const reviews = query.data ?? [];
  const selectedReview = reviews.find(({ id }) => id === reviewId);
  return (
    <Page title={t('reviews.title')}>
      <MasterDetail
        query={query}
        emptyText={t('reviews.empty')}
        noSelectionText={t('reviews.choose')}
        detail={
          selectedReview && (
            <ReviewDetail
              key={reviewId}
              review={selectedReview}
              nextPath={getNextReviewPath(reviews, selectedReview.id)}
            />
          )
        }
        renderLink={(review) => (
          <NavLink key={review.id} to={`/reviews/${review.id}`}>
            <strong>{review.legal_name}</strong>
            <span className="row row-spread meta">
              {joinFacts(t(`enums.role.${review.role}`), t(`reviews.kind.${review.kind}`))}
              <Timestamp epochMs={review.created_at} />
            </span>
          </NavLink>
        )}
      />
    </Page>
  );
}
