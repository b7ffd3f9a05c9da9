import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme, type Tone } from '../constants/theme.ts';
import { radii, spacing } from '../constants/tokens.ts';
import { Button, type ButtonProps } from './Button.tsx';
import { Column, Row } from './Layout.tsx';
import { Text } from './Text.tsx';

interface CalloutProps {
  tone: Tone;
  title?: string;
  message?: string;
  /** Buttons below the text. A false entry is left out. */
  actions?: (ButtonProps | false)[];
  children?: ReactNode;
}

/** A tinted note with a left border. */
export function Callout({
  tone,
  title,
  message,
  actions = [],
  children,
}: CalloutProps): ReactNode {
  const theme = useTheme();
  const buttons = actions.filter((action) => action !== false);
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
      {buttons.length > 0 && (
        <Row wraps style={styles.actions}>
          {buttons.map((button) => (
            <Button
              key={button.label}
              isCompact
              variant="secondary"
              {...button}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: spacing.xs },
  callout: { padding: spacing.md, borderLeftWidth: 3, borderRadius: radii.sm },
});
