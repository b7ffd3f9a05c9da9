import { CODE_LENGTH } from '@sagitta/core/auth/codeLimits.ts';
import { extractCodeDigits } from '@sagitta/core/auth/schemas.ts';
import { useState, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BaseTextInput } from '../../components/fields/BaseTextInput.tsx';
import { Field, useFieldFrameStyle } from '../../components/fields/Field.tsx';
import {
  useFormField,
  type FormFieldProps,
} from '../../components/forms/useFormField.ts';
import { Row } from '../../components/Layout.tsx';
import { Text } from '../../components/Text.tsx';

/** Six boxes drawn under one input, so that pasting, autofill and screen readers see one field. */
export function CodeField<Values extends FieldValues, Output>({
  onComplete,
  ...binding
}: FormFieldProps<Values, Output> & { onComplete: () => void }): ReactNode {
  const { t } = useTranslation();
  const { field, error } = useFormField(binding);
  const { ref, value, onChange } = field;
  const code = String(value);
  const [isFocused, setIsFocused] = useState(false);
  // A code that is being retyped isn't reported as incomplete until it is submitted.
  const { submitCount } = useFormState({ control: binding.control });
  const [submitCountAtEdit, setSubmitCountAtEdit] = useState(0);
  const visibleError = submitCount > submitCountAtEdit ? error : undefined;

  function changeCode(text: string): void {
    const digits = extractCodeDigits(text);
    // A pasted code replaces the digits before it.
    const offset = digits.length >= code.length + CODE_LENGTH ? code.length : 0;
    const newCode = digits.slice(offset, offset + CODE_LENGTH);
    onChange(newCode);
    setSubmitCountAtEdit(submitCount);
    if (newCode.length === CODE_LENGTH && newCode !== code) onComplete();
  }

  return (
    <Field label={t('auth.code.label')} error={visibleError}>
      <View>
        <Row aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <DigitBox
              key={index}
              digit={code[index]}
              hasError={Boolean(visibleError)}
              isActive={
                isFocused && index === Math.min(code.length, CODE_LENGTH - 1)
              }
            />
          ))}
        </Row>
        <BaseTextInput
          ref={ref}
          aria-label={t('auth.code.label')}
          aria-invalid={Boolean(visibleError)}
          value={code}
          onChangeText={changeCode}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          onSubmitEditing={onComplete}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

interface DigitBoxProps {
  digit: string | undefined;
  isActive: boolean;
  hasError: boolean;
}

function DigitBox({ digit, isActive, hasError }: DigitBoxProps): ReactNode {
  return (
    <View style={[useFieldFrameStyle(hasError, isActive), styles.box]}>
      <Text variant="title" maxFontSizeMultiplier={1.5}>
        {digit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    justifyContent: 'center',
    minHeight: 55,
    paddingHorizontal: 0,
  },
  // iOS sends no touches to a view below 1% opacity.
  input: { color: 'transparent', opacity: 0.02 },
});
