import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../components/Layout.tsx';
import { Text } from '../../components/Text.tsx';
import { useTheme } from '../../constants/theme.ts';
import { MIN_TOUCH_SIZE, spacing } from '../../constants/tokens.ts';

interface NoticeBarProps {
  tone: 'neutral' | 'error';
  message: string;
  /** Buttons. */
  children: ReactNode;
}

export function NoticeBar({
  tone,
  message,
  children,
}: NoticeBarProps): ReactNode {
  const theme = useTheme();
  return (
    <Row
      gap="xs"
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.bar, { backgroundColor: theme.tints[tone] }]}>
      <Column grows>
        <Text variant="label" color={tone}>
          {message}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: MIN_TOUCH_SIZE,
    padding: spacing.xs,
    paddingLeft: spacing.lg,
  },
});
