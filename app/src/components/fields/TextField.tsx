import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../constants/theme.ts';
import { spacing } from '../../constants/tokens.ts';
import { IconButton, type IconButtonProps } from '../IconButton.tsx';
import { BaseTextInput, type BaseTextInputProps } from './BaseTextInput.tsx';
import { Field, useFieldFrameStyle, type FieldProps } from './Field.tsx';
import { useFieldGroup } from './FieldGroup.tsx';
import type { InputElement } from './types.ts';

export interface TextFieldProps extends FieldProps, BaseTextInputProps {
  icon?: LucideIcon;
  /** Hides the text, with a button that shows it. */
  isPassword?: boolean;
  /** At the end of the frame. */
  button?: IconButtonProps;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  icon: Icon,
  isPassword,
  button,
  trailing,
  onFocus,
  onBlur,
  style,
  ref,
  ...props
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const inputRef = useRef<InputElement>(null);
  useImperativeHandle(ref, () => inputRef.current!, []);
  const advancingProps = useFieldGroup(inputRef, {
    isMultiline: Boolean(props.multiline),
    textLength: props.value?.length ?? 0,
  });
  const frameStyle = useFieldFrameStyle(Boolean(error), isFocused);
  const endButton = isPassword
    ? {
        icon: isRevealed ? EyeOff : Eye,
        label: t(
          isRevealed ? 'common.hideCharacters' : 'common.showCharacters',
        ),
        onPress: () => setIsRevealed(!isRevealed),
      }
    : button;
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={[frameStyle, endButton && styles.frameWithButton]}>
        {Icon && (
          <Icon
            size={20}
            color={theme.text[isFocused && !error ? 'accent' : 'muted']}
          />
        )}
        <BaseTextInput
          ref={inputRef}
          aria-label={label}
          aria-invalid={Boolean(error)}
          {...(!props.onSubmitEditing && advancingProps)}
          {...(isPassword && {
            secureTextEntry: !isRevealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          // iOS scrolls a form to the cursor only if the field itself doesn't scroll.
          scrollEnabled={false}
          style={[props.multiline && styles.multiline, style]}
          {...props}
        />
        {endButton && <IconButton isPlain {...endButton} />}
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frameWithButton: { paddingRight: spacing.xs },
  multiline: { minHeight: 96, paddingVertical: 14, verticalAlign: 'top' },
});
