import type { ReactNode } from 'react';
import { Switch as PaperSwitch } from 'react-native-paper';
import { useTheme } from '../constants/theme.ts';
import type { CheckboxProps } from './Checkbox.tsx';
import { SettingsGroup, SettingsRow } from './SettingsGroup.tsx';

/** An on-off setting in a card of its own. */
export function Switch({
  label,
  caption,
  value,
  onChange,
  disabled,
}: CheckboxProps): ReactNode {
  const theme = useTheme();
  return (
    <SettingsGroup>
      <SettingsRow label={label} caption={caption}>
        <PaperSwitch
          aria-label={label}
          color={theme.fills.accent}
          value={value}
          disabled={disabled}
          onValueChange={onChange}
        />
      </SettingsRow>
    </SettingsGroup>
  );
}
