import { toChinaDateTime, toEpochMs } from '@camelbell/domain';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import type { DateTimePickerProps } from '@/shared/device';

/** The dialogs use the phone's zone, so they get a Date whose local fields read as China time. */
function toPickerDate(epochMs: number): Date {
  const { year, month, day, hour, minute } = toChinaDateTime(epochMs);
  return new Date(year, month - 1, day, hour, minute);
}

function fromPickerDates(date: Date, time: Date): number {
  return toEpochMs({
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour: time.getHours(),
    minute: time.getMinutes(),
  });
}

/** Android has no combined picker, so this opens the date dialog and then the time dialog. */
export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  // An open dialog keeps its initial values, so that a re-render does not open it again.
  const [{ value, minimum, maximum }] = useState(props);
  const handleConfirm = useEffectEvent(props.onConfirm);
  const handleCancel = useEffectEvent(props.onCancel);

  useEffect(() => {
    function openTimeDialog(date: Date): void {
      DateTimePickerAndroid.open({
        mode: 'time',
        is24Hour: true,
        value: toPickerDate(value),
        onValueChange: (_event, time) => handleConfirm(fromPickerDates(date, time)),
        onDismiss: () => handleCancel(),
      });
    }
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toPickerDate(value),
      minimumDate: minimum === undefined ? undefined : toPickerDate(minimum),
      maximumDate: maximum === undefined ? undefined : toPickerDate(maximum),
      onValueChange: (_event, date) => openTimeDialog(date),
      onDismiss: () => handleCancel(),
    });
  }, [maximum, minimum, value]);

  return null;
}
