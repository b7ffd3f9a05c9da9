import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Checkbox, type CheckboxProps } from '../Checkbox.tsx';
import { Field, type FieldProps } from '../fields/Field.tsx';
import { SelectField, type SelectFieldProps } from '../fields/SelectField.tsx';
import { TextField, type TextFieldProps } from '../fields/TextField.tsx';
import { FilterTabs } from '../FilterTabs.tsx';
import { Column } from '../Layout.tsx';
import type { Option } from '../OptionSheet.tsx';
import { Switch } from '../Switch.tsx';
import { useFormField, type FormFieldProps } from './useFormField.ts';

type Unbound<Props> = Omit<Props, 'value' | 'onChange' | 'error'>;
type OptionsProps = Unbound<FieldProps> & {
  options: readonly Option<unknown>[];
};

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output> & Unbound<TextFieldProps>): ReactNode {
  const { field, error } = useFormField({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
      {...props}
    />
  );
}

export function FormEmailField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output> & Unbound<TextFieldProps>,
): ReactNode {
  return (
    <FormTextField
      icon={Mail}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output> &
  Unbound<SelectFieldProps<unknown>>): ReactNode {
  const { field, error } = useFormField({ control, name });
  const { ref } = field;
  return (
    <SelectField
      ref={ref}
      value={field.value}
      onChange={field.onChange}
      error={error}
      {...props}
    />
  );
}

/** One of a few options, all in view. */
export function FormChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...props
}: FormFieldProps<Values, Output> & OptionsProps): ReactNode {
  const { field, error } = useFormField({ control, name });
  return (
    <Field error={error} {...props}>
      <FilterTabs
        wraps
        label={props.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

/** Any number of options, as an array. */
export function FormChecklistField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...props
}: FormFieldProps<Values, Output> & OptionsProps): ReactNode {
  const { field, error } = useFormField({ control, name });
  const values: unknown[] = field.value ?? [];
  return (
    <Field error={error} {...props}>
      <Column role="group" aria-label={props.label}>
        {options.map(({ value, label, caption }) => (
          <Checkbox
            key={String(value)}
            label={label}
            caption={caption}
            value={values.includes(value)}
            onChange={(isChecked) =>
              field.onChange(
                isChecked
                  ? [...values, value]
                  : values.filter((other) => other !== value),
              )
            }
          />
        ))}
      </Column>
    </Field>
  );
}

export function FormCheckbox<Values extends FieldValues, Output>({
  control,
  name,
  isSwitch,
  ...props
}: FormFieldProps<Values, Output> &
  Unbound<CheckboxProps> & { isSwitch?: boolean }): ReactNode {
  const { field } = useFormField({ control, name });
  const Control = isSwitch ? Switch : Checkbox;
  return (
    <Control
      value={Boolean(field.value)}
      onChange={field.onChange}
      {...props}
    />
  );
}
