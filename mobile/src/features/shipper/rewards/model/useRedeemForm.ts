import { addressSchema, requireText, type Gift } from '@camelbell/domain';
import { useState } from 'react';
import * as v from 'valibot';
import { useCall } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { createUserStore } from '@/shared/storage';
import { useAppForm, useToast } from '@/shared/ui';

const formSchema = v.object({ shipping_address: requireText(addressSchema) });

/** Restores the address after the sheet closes, and prefills the next redemption. */
const addressStore = createUserStore({
  name: 'giftAddress',
  version: 1,
  initialState: { shipping_address: '' },
});

export function useRedeemForm(gift: Gift, onRedeemed: () => void) {
  const { t } = useTranslation('rewards');
  const showToast = useToast();
  const { send, isPending, isOffline, errorMessage } = useCall('redeemGift');
  const [defaultValues] = useState(addressStore.getState);

  const form = useAppForm({
    defaultValues,
    validators: { onChange: formSchema },
    listeners: { onChange: ({ formApi }) => addressStore.setState(formApi.state.values) },
    onSubmit: async ({ value }) => {
      const outcome = await send({ gift_id: gift.id, points_cost: gift.points_cost, ...value });
      if (!outcome.ok) return;
      showToast(t('sheet.redeemed'));
      onRedeemed();
    },
  });

  return { form, isPending, isOffline, errorMessage };
}
