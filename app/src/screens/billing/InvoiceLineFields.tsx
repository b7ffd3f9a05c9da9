import {
  MAX_INVOICE_LINES,
  type InvoiceFields,
  type InvoiceFormValues,
} from '@sagitta/core/billing/schemas.ts';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.tsx';
import { Callout } from '../../components/Callout.tsx';
import { Card } from '../../components/Card.tsx';
import type { TextFieldProps } from '../../components/fields/TextField.tsx';
import { FormTextField } from '../../components/forms/FormFields.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { Column, Row } from '../../components/Layout.tsx';
import { Text } from '../../components/Text.tsx';
import { spacing } from '../../constants/tokens.ts';
import { getValidationMessage } from '../../utils/errorMessages.ts';

export type InvoiceForm = UseFormReturn<
  InvoiceFormValues,
  unknown,
  InvoiceFields
>;

interface NumberFieldProps extends Pick<
  TextFieldProps,
  'label' | 'icon' | 'inputMode' | 'trailing'
> {
  form: InvoiceForm;
  name: 'taxPct' | `lines.${number}.${'qty' | 'unitPrice'}`;
}

/** Validates on blur, because an invalid number hides the live total. */
export function NumberField({
  form,
  name,
  ...props
}: NumberFieldProps): ReactNode {
  return (
    <FormTextField
      control={form.control}
      name={name}
      inputMode="decimal"
      selectTextOnFocus
      onChangeText={(text) =>
        form.setValue(name, text, {
          shouldDirty: true,
          shouldValidate: form.getFieldState(name).invalid,
        })
      }
      onBlur={() => {
        if (form.getValues(name) !== '') void form.trigger(name);
      }}
      {...props}
    />
  );
}

export function InvoiceLineFields({
  form,
  currency,
}: {
  form: InvoiceForm;
  currency: string;
}): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const lineErrors = form.formState.errors.lines;
  const validationCode = lineErrors?.root?.message ?? lineErrors?.message;
  return (
    <Column gap="sm">
      {fields.map(({ id }, index) => (
        <Card
          key={id}
          role="group"
          aria-label={t('billing.line', { number: index + 1 })}
          style={styles.line}>
          <Column basis={220} style={styles.description}>
            <FormTextField
              control={control}
              name={`lines.${index}.desc`}
              label={t('billing.description')}
            />
          </Column>
          <Row align="flex-start" wraps basis={290}>
            <Column basis={72} style={styles.quantity}>
              <NumberField
                form={form}
                name={`lines.${index}.qty`}
                label={t('billing.quantity')}
                inputMode="numeric"
              />
            </Column>
            <Column basis={120}>
              <NumberField
                form={form}
                name={`lines.${index}.unitPrice`}
                label={t('billing.unitPrice')}
                trailing={
                  <Text variant="caption" color="muted">
                    {currency}
                  </Text>
                }
              />
            </Column>
            <Column style={styles.removeButton}>
              <IconButton
                isPlain
                icon={Trash}
                label={t('billing.removeLine', { number: index + 1 })}
                disabled={fields.length === 1}
                onPress={() => remove(index)}
              />
            </Column>
          </Row>
        </Card>
      ))}
      {validationCode !== undefined && (
        <Callout tone="error" message={getValidationMessage(validationCode)} />
      )}
      <Button
        isCompact
        variant="tinted"
        icon={Plus}
        label={t('billing.addLine')}
        disabled={fields.length >= MAX_INVOICE_LINES}
        onPress={() => append({ desc: '', qty: '1', unitPrice: '' })}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.md,
  },
  description: { flexGrow: 100 },
  quantity: { flexGrow: 0 },
  // Level with the inputs, below their labels.
  removeButton: { marginTop: 26, marginHorizontal: -spacing.xs },
});
