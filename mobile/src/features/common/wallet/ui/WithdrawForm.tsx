import { formatYuan, MIN_WITHDRAWAL_CNY, WITHDRAWAL_FEE_CNY, type Wallet } from '@camelbell/domain';
import type { ReactNode } from 'react';
import { useTranslation } from '@/shared/i18n';
import { useCurrentUser } from '@/shared/session';
import { BottomBar, Button, Card, ErrorNotice, Screen, ValuePanel } from '@/shared/ui';
import { NEW_CARD } from '../lib/withdrawal';
import type { WithdrawalRequest } from '../model/useWithdrawalRequest';
import { useWithdrawForm } from '../model/useWithdrawForm';

interface WithdrawFormProps {
  wallet: Wallet;
  request: WithdrawalRequest;
  topBar: ReactNode;
}

export function WithdrawForm({ wallet, request, topBar }: WithdrawFormProps) {
  const { t } = useTranslation(['wallet', 'errors']);
  const { legal_name: legalName } = useCurrentUser();
  const withdrawal = useWithdrawForm(wallet, request);
  const { form, amountCny, exceedsBalance, selectedCard, errorMessage } = withdrawal;

  const available = formatYuan(wallet.available_cny);
  const cardOptions = [
    ...wallet.cards.map((card) => ({
      value: card.id,
      label: t('card.name', { lastFour: card.last_four }),
    })),
    { value: NEW_CARD, label: t('card.new') },
  ];
  const submitLabel =
    amountCny === null
      ? t('withdraw.title')
      : t('withdraw.submit', { amount: formatYuan(amountCny) });

  const bottomBar = (
    <BottomBar summary={<ErrorNotice message={errorMessage} />}>
      <form.AppForm>
        <form.SubmitButton
          label={submitLabel}
          disabled={request.isOffline || exceedsBalance}
          testID="withdraw-submit"
        />
      </form.AppForm>
    </BottomBar>
  );

  return (
    <Screen topBar={topBar} bottomBar={bottomBar} testID="withdraw-screen">
      <Card>
        <form.AppField name="amount">
          {(field) => (
            <field.AmountField
              label={t('withdraw.amount')}
              emphasized
              deferError
              hint={t('withdraw.limits', { available, minimum: formatYuan(MIN_WITHDRAWAL_CNY) })}
              error={
                exceedsBalance
                  ? t('errors:refusal.insufficient_balance', { amount: available })
                  : null
              }
              accessory={
                <Button
                  variant="ghost"
                  size="small"
                  label={t('withdraw.all')}
                  onPress={withdrawal.fillWholeBalance}
                />
              }
            />
          )}
        </form.AppField>
      </Card>
      <Card>
        <form.AppField name="cardId">
          {(field) =>
            wallet.cards.length > 0 && (
              <field.ChipGroup label={t('card.label')} options={cardOptions} />
            )
          }
        </form.AppField>
        <form.AppField name="cardNumber">
          {(field) =>
            withdrawal.isNewCard && (
              <field.TextField
                label={t('card.number')}
                deferError
                icon="card-outline"
                keyboardType="number-pad"
                autoComplete="cc-number"
                hint={t('card.holder', { name: legalName ?? '' })}
              />
            )
          }
        </form.AppField>
        {selectedCard && (
          <Button
            variant="dangerGhost"
            size="small"
            label={t('card.remove')}
            onPress={() => void withdrawal.removeSavedCard(selectedCard)}
          />
        )}
      </Card>
      <ValuePanel
        rows={[
          { label: t('withdraw.fee'), value: WITHDRAWAL_FEE_CNY, testID: 'withdrawal-fee' },
          { label: t('withdraw.arrival'), value: t('withdraw.immediately') },
        ]}
      />
    </Screen>
  );
}
