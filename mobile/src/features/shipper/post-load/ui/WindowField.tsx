import { getChinaDayStart, MAX_LOADING_HORIZON_MS, type LoadingWindow } from '@camelbell/domain';
import { memo, useState } from 'react';
import { DateTimePicker } from '@/shared/device';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { PickerField, Row, Stack } from '@/shared/ui';
import {
  findTimeSlot,
  getSlotWindow,
  listLoadingDays,
  moveWindowToDay,
  setWindowStart,
  TIME_SLOTS,
} from '../lib/loadingWindow';
import { ChipGrid } from './ChipGrid';
import type { MemoizedFieldProps } from './sectionProps';

const WINDOW_BOUNDS = ['load_from', 'load_to'] as const;

export const WindowField = memo(function WindowField({
  form,
  value: window,
  autoFilled,
  now,
}: MemoizedFieldProps<'window'> & { now: number }) {
  const { t } = useTranslation(['postLoad', 'common']);
  const { formatDate, formatDay, formatTime, formatWeekday } = useFormat();
  const [pickerBound, setPickerBound] = useState<keyof LoadingWindow | null>(null);
  const selectedDayStart = getChinaDayStart(window.load_from);
  const setWindow = (nextWindow: LoadingWindow) => form.setFieldValue('window', nextWindow);

  const dayChips = listLoadingDays(now).map((dayStart) => ({
    label: formatDay(dayStart, now),
    selected: dayStart === selectedDayStart,
    onPress: () => setWindow(moveWindowToDay(window, dayStart, now)),
  }));
  const slotChips = TIME_SLOTS.map((slot) => {
    const slotWindow = getSlotWindow(selectedDayStart, slot, now);
    return {
      label: t(`window.slot.${slot}`),
      selected: slot === findTimeSlot(window, now),
      disabled: slotWindow === null,
      onPress: () => setWindow(slotWindow ?? window),
    };
  });

  function confirmPicker(time: number): void {
    setWindow(
      pickerBound === 'load_from' ? setWindowStart(window, time) : { ...window, load_to: time },
    );
    setPickerBound(null);
  }

  return (
    <form.AppField name="window">
      {(field) => (
        <field.Field label={t('common:load.window')} autoFilled={autoFilled}>
          <ChipGrid label={t('window.day')} columnCount={3} chips={dayChips} />
          <ChipGrid label={t('window.timeOfDay')} columnCount={4} chips={slotChips} />
          <Row align="flex-start">
            {WINDOW_BOUNDS.map((bound) => (
              <Stack flex key={bound}>
                <PickerField
                  hideLabel
                  label={t(`window.${bound}.label`)}
                  value={t(`window.${bound}.value`, { time: formatTime(window[bound]) })}
                  detail={t('window.date', {
                    weekday: formatWeekday(window[bound]),
                    date: formatDate(window[bound], now),
                  })}
                  trailingIcon="chevron-down"
                  onPress={() => setPickerBound(bound)}
                />
              </Stack>
            ))}
          </Row>
          {pickerBound && (
            <DateTimePicker
              title={t(`window.${pickerBound}.label`)}
              value={Math.max(window[pickerBound], now)}
              minimum={now}
              maximum={now + MAX_LOADING_HORIZON_MS}
              onConfirm={confirmPicker}
              onCancel={() => setPickerBound(null)}
            />
          )}
        </field.Field>
      )}
    </form.AppField>
  );
});
