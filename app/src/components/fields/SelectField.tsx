import type { ReactNode } from 'react';
import { OptionSheet, type Option } from '../OptionSheet.tsx';
import { PickerField, type PickerFieldProps } from './PickerField.tsx';

export interface SelectFieldProps<Value> extends Omit<
  PickerFieldProps,
  'valueText' | 'renderPicker'
> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...props
}: SelectFieldProps<Value>): ReactNode {
  return (
    <PickerField
      valueText={options.find((option) => option.value === value)?.label}
      renderPicker={(closePicker) => (
        <OptionSheet
          title={props.label}
          options={options}
          value={value}
          onSelect={onChange}
          onDismiss={closePicker}
        />
      )}
      {...props}
    />
  );
}
