import { useState } from 'react';
import { useToday } from '../../../services/device/clock';
import {
  dateProblem,
  isRoughDate,
  monthName,
  precisionOf,
  twoDigits,
  type DayLimits,
  type RoughDate,
} from '../../../shared/dates';
import { useWords } from '../../../shared/i18n';
import { typedNumber } from '../../../shared/wording/numbers';
import { Button, Chips, DateInput, Stack, Text, TextField } from '../../../shared/ui';

export const YEARS_OFFERED = 5;
const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);
const OTHER = 'other';

type Props = {
  label: string;
  value: RoughDate;
  limits: DayLimits;
  /** The years to offer at a tap. */
  years: number[];
  /** Also offers the picker for an exact day. */
  exact?: boolean;
  onChange: (date: RoughDate) => void;
};

/** A year is enough. The month or the day can be added, and nothing more precise is ever made up. */
export function RoughDateInput({ label, value, limits, years, exact, onChange }: Props) {
  const { t, language } = useWords();
  const today = useToday();
  const sound = isRoughDate(value);
  const precision = sound ? precisionOf(value) : undefined;
  const year = sound && precision !== 'day' ? value.slice(0, 4) : undefined;
  const [typed, setTyped] = useState(year && !years.includes(Number(year)) ? year : undefined);
  const [withMonth, setWithMonth] = useState(precision === 'month');

  function choose(choice: string) {
    setTyped(choice === OTHER ? '' : undefined);
    onChange(choice === OTHER ? '' : choice);
  }
  function type(text: string) {
    setTyped(text);
    // What is not a year is passed on as it is, so that the form says so.
    onChange(String(typedNumber(text) ?? text.trim()));
  }

  return (
    <Stack>
      <Chips
        label={label}
        options={[
          ...(exact && limits.max === today ? [{ value: today, label: t('record.today') }] : []),
          ...years.map((it) => ({ value: String(it), label: String(it) })),
          { value: OTHER, label: t('record.otherYear') },
        ]}
        value={typed === undefined ? (year ?? value) : OTHER}
        onChange={choose}
      />
      {typed !== undefined && (
        <TextField
          autoFocus={!typed}
          label={t('record.year')}
          inputMode="numeric"
          maxLength={12}
          value={typed}
          onChangeText={type}
        />
      )}
      {year &&
        (withMonth ? (
          <Chips
            label={t('record.month')}
            options={[
              ...MONTHS.map((month) => ({
                value: `${year}-${twoDigits(month)}`,
                label: monthName(month, language),
              })).filter((month) => !dateProblem(month.value, limits)),
              { value: year, label: t('record.noMonth') },
            ]}
            value={value}
            onChange={onChange}
          />
        ) : (
          <Button
            tight
            kind="link"
            label={t('record.addMonth')}
            onPress={() => setWithMonth(true)}
          />
        ))}
      {exact && (
        <>
          <Text preset="small" tone="muted">
            {t('record.orExactDay')}
          </Text>
          <DateInput
            label={label}
            value={value.length >= today.length ? value : ''}
            limits={limits}
            today={today}
            onChange={choose}
          />
        </>
      )}
    </Stack>
  );
}
