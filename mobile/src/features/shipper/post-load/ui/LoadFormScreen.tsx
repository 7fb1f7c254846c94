import { useState, type ReactNode } from 'react';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { Card, DeferredContent, Screen, TopBar } from '@/shared/ui';
import type { FieldName } from '../lib/formValues';
import type { StopName } from '../lib/stops';
import type { LoadForm } from '../model/useLoadForm';
import { useStopField } from '../model/useStopField';
import { CargoSection } from './CargoSection';
import { PriceSection } from './PriceSection';
import { RouteSection } from './RouteSection';
import { StopPicker } from './StopPicker';

interface LoadFormScreenProps {
  title: string;
  loadForm: LoadForm;
  autoFilledFields?: FieldName[];
  pricePerTonneCny?: number | null;
  actions?: ReactNode;
  banner?: ReactNode;
  bottomBar: ReactNode;
  /** Shown above the fields. */
  children?: ReactNode;
}

/** The fields that posting and editing share. */
export function LoadFormScreen({
  title,
  loadForm,
  autoFilledFields = [],
  pricePerTonneCny = null,
  actions,
  banner,
  bottomBar,
  children,
}: LoadFormScreenProps) {
  const { t } = useTranslation('postLoad');
  const navigation = useAppNavigation();
  const [pickerStopName, setPickerStopName] = useState<StopName | null>(null);
  const stopFields = {
    origin: useStopField(loadForm, 'origin'),
    dest: useStopField(loadForm, 'dest'),
  };
  const { form } = loadForm;
  const sectionProps = { loadForm, autoFilledFields };

  return (
    <>
      <Screen
        testID="load-form"
        topBar={<TopBar title={title} actions={actions} onBack={navigation.goBack} />}
        banner={banner}
        bottomBar={bottomBar}
      >
        {children}
        <RouteSection {...sectionProps} stopFields={stopFields} onPickStop={setPickerStopName} />
        <CargoSection {...sectionProps} />
        <DeferredContent>
          <PriceSection {...sectionProps} pricePerTonneCny={pricePerTonneCny} />
          <Card>
            <form.AppField name="notes">
              {(field) => (
                <field.TextField
                  optional
                  multiline
                  label={t('fields.notes')}
                  placeholder={t('notes.placeholder')}
                  hint={t('notes.hint')}
                />
              )}
            </form.AppField>
          </Card>
        </DeferredContent>
      </Screen>
      {pickerStopName && (
        <StopPicker
          name={pickerStopName}
          stopField={stopFields[pickerStopName]}
          onClose={() => setPickerStopName(null)}
        />
      )}
    </>
  );
}
