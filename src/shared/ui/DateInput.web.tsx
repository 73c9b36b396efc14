import { isDay } from '../dates';
import { useWords } from '../i18n';
import type { DateInputProps } from './DateInput';
import { textSize } from './platform';
import { Text } from './Text';
import { fonts, radius, space, useColors } from './theme';

export function DateInput({ label, value, limits, onChange }: DateInputProps) {
  const { date } = useWords();
  const colors = useColors();
  return (
    <>
      <input
        type="date"
        aria-label={label}
        value={value}
        min={limits.min}
        max={limits.max}
        onChange={(event) => onChange(event.target.value)}
        style={{
          boxSizing: 'border-box',
          width: '100%',
          minHeight: 56,
          padding: space.m,
          border: `2px solid ${colors.outline}`,
          borderRadius: radius.control,
          background: colors.card,
          color: colors.text,
          fontFamily: fonts.regular,
          fontSize: textSize(18),
        }}
      />
      {/* The browser orders day and month its own way, so the date is repeated in words. */}
      {isDay(value) && <Text tone="muted">{date(value)}</Text>}
    </>
  );
}
