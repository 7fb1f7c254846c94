import { MAX_SAVED_PLACES } from '@camelbell/domain';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import {
  BottomBar,
  Card,
  Divider,
  ErrorNotice,
  Notice,
  PickerField,
  Screen,
  Section,
  TopBar,
} from '@/shared/ui';
import type { PlaceDetails } from '../model/usePlaceDetails';

interface PlaceDetailsStepProps {
  title: string;
  details: PlaceDetails;
  alwaysSave?: boolean;
  onOpenMap: () => void;
  onBack: () => void;
}

export function PlaceDetailsStep({
  title,
  details,
  alwaysSave,
  onOpenMap,
  onBack,
}: PlaceDetailsStepProps) {
  const { t } = useTranslation(['savedPlaces', 'common']);
  const { formatPlace, formatProvince } = useFormat();
  const { form, location, saveErrorMessage } = details;

  function renderSaveNotice() {
    if (details.isListFull)
      return (
        <Notice tone="warning" message={t('limitReached', { limit: String(MAX_SAVED_PLACES) })} />
      );
    if (details.isListUnavailable)
      return <Notice tone="warning" message={t('details.needsConnection')} />;
    return <ErrorNotice message={saveErrorMessage} />;
  }

  const bottomBar = (
    <BottomBar summary={renderSaveNotice()}>
      <form.AppForm>
        <form.SubmitButton
          label={t(alwaysSave ? 'common:actions.save' : 'details.confirm')}
          disabled={details.isSaveBlocked}
        />
      </form.AppForm>
    </BottomBar>
  );

  return (
    <Screen topBar={<TopBar title={title} onBack={onBack} />} bottomBar={bottomBar}>
      <Card gap="lg">
        <Section title={formatPlace(location)} subtitle={formatProvince(location)} />
        <Divider />
        <form.AppField name="address">
          {(field) => (
            <field.TextField
              optional
              label={t('details.address')}
              placeholder={t('details.addressPlaceholder')}
            />
          )}
        </form.AppField>
        <PickerField
          optional
          label={t('details.pin')}
          icon={location.pinned ? 'location' : 'map-outline'}
          value={location.pinned ? t('pinned') : null}
          placeholder={t('details.pinPlaceholder')}
          onPress={onOpenMap}
        />
      </Card>
      <Card>
        {!alwaysSave && (
          <form.AppField name="shouldSave">
            {(field) => <field.SwitchRow icon="bookmark-outline" label={t('details.save')} />}
          </form.AppField>
        )}
        {details.shouldSave && (
          <form.AppField name="label">
            {(field) => (
              <field.TextField
                optional
                label={t('details.label')}
                placeholder={t('details.labelPlaceholder')}
              />
            )}
          </form.AppField>
        )}
      </Card>
    </Screen>
  );
}
