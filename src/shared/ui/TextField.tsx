import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { Stack } from './Layout';
import { FieldError } from './Notice';
import { Text, textStyle } from './Text';
import { radius, space, themedStyles, useColors } from './theme';

type FieldProps = { label: string; hint?: string; error?: string };

export const Field = ({ label, hint, error, children }: FieldProps & { children: ReactNode }) => (
  <Stack>
    <Text preset="strong">{label}</Text>
    {hint ? (
      <Text preset="small" tone="muted">
        {hint}
      </Text>
    ) : null}
    {children}
    <FieldError>{error}</FieldError>
  </Stack>
);

/** Nothing typed here is offered to autofill or to a spelling service. */
export function TextField({ label, hint, error, ...input }: FieldProps & TextInputProps) {
  const styles = useInputStyles();
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        {...{ 'aria-invalid': Boolean(error) }}
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        {...input}
        style={[
          textStyle('body', useColors().text),
          styles.input,
          input.multiline && styles.tall,
          Boolean(error) && styles.invalid,
        ]}
      />
    </Field>
  );
}

export const useInputStyles = themedStyles((colors) => ({
  input: {
    minHeight: 56,
    padding: space.m,
    borderWidth: 2,
    borderRadius: radius.control,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  tall: { minHeight: 96, textAlignVertical: 'top' },
  invalid: { borderColor: colors.error },
}));
