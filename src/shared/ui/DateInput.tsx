import { useState } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { toDate, toDay, type Day, type DayLimits } from '../dates';
import { useWords } from '../i18n';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { useInputStyles } from './TextField';

export type DateInputProps = {
  label: string;
  /** Empty until a day is chosen. */
  value: Day;
  limits: DayLimits;
  /** Where the picker opens while there is no value. */
  today: Day;
  onChange: (day: Day) => void;
};

export function DateInput({ label, value, limits, today, onChange }: DateInputProps) {
  const { t, date, language } = useWords();
  const styles = useInputStyles();
  const [open, setOpen] = useState(false);
  const shown = value ? date(value) : t('date.choose');
  return (
    <>
      <Tappable
        role="button"
        aria-label={`${label}, ${shown}`}
        style={styles.input}
        onPress={() => setOpen(true)}
      >
        <Text tone={value ? 'text' : 'muted'}>{shown}</Text>
      </Tappable>
      <DateTimePickerModal
        isVisible={open}
        mode="date"
        // Wheels, since a calendar is slow for a date years back.
        display="spinner"
        locale={`${language}-CA`}
        date={toDate(value || today)}
        minimumDate={toDate(limits.min)}
        maximumDate={toDate(limits.max)}
        confirmTextIOS={t('common.done')}
        cancelTextIOS={t('common.cancel')}
        onCancel={() => setOpen(false)}
        onConfirm={(picked) => {
          setOpen(false);
          onChange(toDay(picked));
        }}
      />
    </>
  );
}
