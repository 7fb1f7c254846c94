import type { ReviewSummary } from '@camelbell/domain';
import { allowBlank, idNumberSchema } from '@camelbell/domain';
import { useState } from 'react';
import { Navigate } from 'react-router';
import * as v from 'valibot';
import { useApi } from '../../api/client';
import { Form, ReasonForm, useActionForm } from '../../form';
import { drafts } from '../../form/drafts';
import { useTranslation } from '../../i18n';
import { useFormat } from '../../i18n/useFormat';
import { Badge, Card, Fact, Facts, Photo, Timestamp } from '../../ui';

function ApprovalForm({ review, onApproved }: { review: ReviewSummary; onApproved: () => void }) {
  const { t } = useTranslation();
  const api = useApi();
  const needsIdNumber = review.kind === 'identity';
  const instruction = t(`reviews.instruction.${review.kind}`);
  const form = useActionForm({
    draftKey: `approveReview:${review.id}`,
    defaultValues: { id_number: '' },
    schema: v.object({ id_number: needsIdNumber ? idNumberSchema : allowBlank(idNumberSchema) }),
    async onSubmit({ id_number }) {
      await api.call('approveReview', { review_id: review.id, id_number });
      drafts.delete(`rejectReview:${review.id}`);
      onApproved();
    },
    successText: t('reviews.approved', { name: review.legal_name }),
  });
  return (
    <Form form={form} submitLabel={t('reviews.approve')}>
      {needsIdNumber ? (
        <form.Field name="id_number">
          {(field) => (
            <field.TextField label={t('reviews.idNumber')} hint={instruction} autoFocus />
          )}
        </form.Field>
      ) : (
        <p>{instruction}</p>
      )}
    </Form>
  );
}

/** A decision opens `nextPath`, unless the agent has left the review meanwhile. */
export function ReviewDetail({ review, nextPath }: { review: ReviewSummary; nextPath: string }) {
  const { t } = useTranslation();
  const api = useApi();
  const { formatPhone, formatTruck } = useFormat();
  const [isDecided, setIsDecided] = useState(false);
  if (isDecided) return <Navigate to={nextPath} replace />;

  return (
    <Card
      title={review.legal_name}
      accessory={<Badge tone="warning">{t(`reviews.kind.${review.kind}`)}</Badge>}
    >
      <Facts>
        <Fact label={t('common.role')}>{t(`enums.role.${review.role}`)}</Fact>
        <Fact label={t('common.phone')}>{formatPhone(review.phone)}</Fact>
        <Fact label={t('reviews.submittedAt')}>
          <Timestamp epochMs={review.created_at} />
        </Fact>
        {review.truck && <Fact label={t('common.truck')}>{formatTruck(review.truck)}</Fact>}
      </Facts>
      <Photo photoId={review.id} description={t(`reviews.photo.${review.kind}`)} />
      <ApprovalForm review={review} onApproved={() => setIsDecided(true)} />
      <hr />
      <ReasonForm
        draftKey={`rejectReview:${review.id}`}
        label={t('reviews.rejectReason')}
        hint={t('reviews.rejectHint')}
        submitLabel={t('reviews.reject')}
        variant="danger"
        successText={t('reviews.rejected', { name: review.legal_name })}
        onSubmit={async (reason) => {
          await api.call('rejectReview', { review_id: review.id, reason });
          drafts.delete(`approveReview:${review.id}`);
          setIsDecided(true);
        }}
      />
    </Card>
  );
}
