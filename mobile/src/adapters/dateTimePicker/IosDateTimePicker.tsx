import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { DateTimeDialog, type DateTimePickerProps } from '@/shared/device';
import { useLanguage } from '@/shared/i18n';

/** Both locales use the 24-hour clock. */
const PICKER_LOCALES = { zh: 'zh-CN', en: 'en-GB' };

export function IosDateTimePicker({
  title,
  value,
  minimum,
  maximum,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { language } = useLanguage();
  const [date, setDate] = useState(() => new Date(value));
  return (
    <DateTimeDialog title={title} onConfirm={() => onConfirm(date.getTime())} onCancel={onCancel}>
      <NativeDateTimePicker
        mode="datetime"
        display="spinner"
        timeZoneName="Asia/Shanghai"
        locale={PICKER_LOCALES[language]}
        value={date}
        minimumDate={minimum === undefined ? undefined : new Date(minimum)}
        maximumDate={maximum === undefined ? undefined : new Date(maximum)}
        onValueChange={(_event, newDate) => setDate(newDate)}
        style={styles.picker}
      />
    </DateTimeDialog>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
