import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme, type Tone } from '../constants/theme.ts';
import { radii, spacing } from '../constants/tokens.ts';
import { Column } from './Layout.tsx';
import { Text } from './Text.tsx';

interface CalloutProps {
  tone: Tone;
  title?: string;
  message?: string;
  children?: ReactNode;
}

/** A tinted note with a left border. */
export function Callout({
  tone,
  title,
  message,
  children,
}: CalloutProps): ReactNode {
  const theme = useTheme();
  return (
    <Column
      gap="xs"
      role={tone === 'error' || tone === 'warning' ? 'alert' : undefined}
      style={[
        styles.callout,
        { backgroundColor: theme.tints[tone], borderColor: theme.fills[tone] },
      ]}>
      {title !== undefined && (
        <Text variant="label" color={tone}>
          {title}
        </Text>
      )}
      {message !== undefined && <Text>{message}</Text>}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  callout: { padding: spacing.md, borderLeftWidth: 3, borderRadius: radii.sm },
});
