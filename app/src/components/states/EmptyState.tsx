import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../constants/theme.ts';
import { spacing } from '../../constants/tokens.ts';
import { Button, type ButtonProps } from '../Button.tsx';
import { Column } from '../Layout.tsx';
import { Text } from '../Text.tsx';

interface EmptyStateProps {
  icon: LucideIcon;
  /** One sentence. */
  message: string;
  action?: ButtonProps | false;
  secondaryAction?: ButtonProps;
}

export function EmptyState({
  icon: Icon,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  const theme = useTheme();
  return (
    <Column
      role="status"
      gap="lg"
      align="center"
      justify="center"
      style={styles.container}>
      <Icon size={48} strokeWidth={1.5} color={theme.text.muted} />
      <Text color="secondary" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button isCompact {...action} />}
      {secondaryAction && (
        <Button isCompact variant="text" {...secondaryAction} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    paddingVertical: spacing.xxxl,
    paddingHorizontal: spacing.xl,
  },
  message: { maxWidth: 360 },
});
