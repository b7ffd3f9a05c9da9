import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../constants/theme.ts';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../constants/tokens.ts';
import { IconButton } from '../IconButton.tsx';
import { Row } from '../Layout.tsx';
import { BaseTextInput, type BaseTextInputProps } from './BaseTextInput.tsx';

interface SearchFieldProps extends BaseTextInputProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...props }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = isFocused ? theme.text.accent : theme.borderStrong;
  return (
    <Row style={[styles.frame, { backgroundColor: theme.card, borderColor }]}>
      <Search size={18} color={theme.text.muted} />
      <BaseTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        maxLength={200}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          isPlain
          icon={X}
          label={t('common.clear')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: MIN_TOUCH_SIZE + 2,
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
  },
});
