import { formatInteger, type Gift } from '@camelbell/domain';
import { useTranslation } from '@/shared/i18n';
import { useCurrentUser } from '@/shared/session';
import { ErrorNotice, Sheet, Stack, ValueRow } from '@/shared/ui';
import { useRedeemForm } from '../model/useRedeemForm';
import { useRewardText } from '../model/useRewardText';

interface RedeemSheetProps {
  gift: Gift;
  pointsBalance: number;
  onClose: () => void;
  onRedeemed: () => void;
}

export function RedeemSheet({ gift, pointsBalance, onClose, onRedeemed }: RedeemSheetProps) {
  const { t } = useTranslation('rewards');
  const { formatPoints, getGiftName } = useRewardText();
  const user = useCurrentUser();
  const { form, isPending, isOffline, errorMessage } = useRedeemForm(gift, onRedeemed);

  return (
    <Sheet title={getGiftName(gift)} dismissible={!isPending} onClose={onClose}>
      <Stack gap="sm">
        <ValueRow label={t('balance')} value={formatInteger(pointsBalance)} />
        <ValueRow emphasized label={t('sheet.cost')} value={formatInteger(gift.points_cost)} />
      </Stack>
      <form.AppField name="shipping_address">
        {(field) => (
          <field.TextField
            multiline
            label={t('sheet.address')}
            placeholder={t('sheet.addressPlaceholder')}
            hint={t('sheet.addressHint', { name: user.legal_name ?? '' })}
            autoComplete="street-address"
          />
        )}
      </form.AppField>
      <ErrorNotice message={errorMessage} />
      <form.AppForm>
        <form.SubmitButton
          label={t('sheet.submit', { points: formatPoints(gift.points_cost) })}
          disabled={isOffline}
        />
      </form.AppForm>
    </Sheet>
  );
}
