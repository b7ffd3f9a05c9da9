import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from '../../constants/theme.ts';
import { Text } from '../Text.tsx';
import { Touchable, type TouchableProps } from '../Touchable.tsx';
import { Field, useFieldFrameStyle, type FieldProps } from './Field.tsx';

export interface PickerFieldProps extends FieldProps {
  /** Lets a failed validation focus the field in a browser. A phone can focus only text fields. */
  ref?: TouchableProps['ref'];
  icon?: LucideIcon;
  placeholder?: string;
  disabled?: boolean;
  /** The current choice in words. */
  valueText: string | undefined;
  renderPicker: (closePicker: () => void) => ReactNode;
}

/** A field that opens a sheet to change its value. */
export function PickerField({
  ref,
  icon: Icon,
  placeholder,
  disabled,
  valueText,
  renderPicker,
  ...field
}: PickerFieldProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const frameStyle = useFieldFrameStyle(Boolean(field.error), isOpen);
  const shownText = valueText ?? placeholder ?? t('common.choose');
  return (
    <Field {...field}>
      <Touchable
        ref={Platform.OS === 'web' ? ref : undefined}
        aria-label={`${field.label}: ${shownText}`}
        aria-expanded={isOpen}
        disabled={disabled}
        style={[frameStyle, disabled && { borderColor: theme.border }]}
        // A fixed value, such as a visit's patient, must stay readable.
        disabledStyle={null}
        onPress={() => setIsOpen(true)}>
        {Icon && <Icon size={20} color={theme.text.muted} />}
        <Text
          color={valueText ? 'primary' : 'muted'}
          numberOfLines={1}
          style={styles.value}>
          {shownText}
        </Text>
        {!disabled && <ChevronDown size={18} color={theme.text.muted} />}
      </Touchable>
      {isOpen && renderPicker(() => setIsOpen(false))}
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, fontSize: 16 },
});
