import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { useCurrentUser, useRole } from '@/shared/session';
import { Button, Card, Notice, Screen, Section, TopBar } from '@/shared/ui';
import { useGoHome } from '../model/useGoHome';
import { useVerificationForm } from '../model/useVerificationForm';
import { DocumentPhotoField } from './DocumentPhotoField';
import { ReviewSubmitBar } from './ReviewSubmitBar';
import { TruckFields } from './TruckFields';

export function VerificationForm() {
  const { t } = useTranslation('verification');
  const navigation = useAppNavigation();
  const goHome = useGoHome();
  const role = useRole();
  const { reject_reason: rejectReason } = useCurrentUser();
  const { form, submission } = useVerificationForm();

  const laterButton = <Button variant="ghost" size="small" label={t('later')} onPress={goHome} />;
  return (
    <Screen
      testID="verification-screen"
      topBar={<TopBar title={t('title')} onBack={navigation.goBack} actions={laterButton} />}
      bottomBar={
        <ReviewSubmitBar
          form={form}
          submission={submission}
          label={t(rejectReason === null ? 'submit' : 'resubmit')}
          photoLabel={t('fields.photo')}
        />
      }
    >
      {rejectReason === null ? (
        <Notice tone="brand" message={t(`intro.${role}`)} />
      ) : (
        <Notice tone="danger" title={t('rejected')} message={rejectReason} />
      )}
      <Card gap="lg">
        <Section title={t('identitySection')} subtitle={t('privacy')} />
        <form.AppField name="legal_name">
          {(field) => (
            <field.TextField
              deferError
              label={t('fields.legal_name')}
              placeholder={t('placeholders.legal_name')}
              autoComplete="name"
            />
          )}
        </form.AppField>
        <form.AppField name="id_number">
          {(field) => (
            <field.TextField
              deferError
              label={t('fields.id_number')}
              placeholder={t('placeholders.id_number')}
              // A number pad lacks the check character X.
              keyboardType="numbers-and-punctuation"
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
            />
          )}
        </form.AppField>
        <form.AppField name="photo">
          {() => (
            <DocumentPhotoField
              route="Verification"
              icon="id-card-outline"
              label={t('fields.photo')}
              hint={t('photoHint')}
            />
          )}
        </form.AppField>
      </Card>
      {role === 'driver' && (
        <Card gap="lg">
          <Section title={t('truckSection')} />
          <TruckFields form={form} fields="truck" />
        </Card>
      )}
    </Screen>
  );
}
