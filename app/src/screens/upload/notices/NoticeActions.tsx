import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../../components/Layout.tsx';
import { spacing } from '../../../constants/tokens.ts';

export function NoticeActions({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  return (
    <Row wraps style={styles.actions}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: spacing.xs },
});
