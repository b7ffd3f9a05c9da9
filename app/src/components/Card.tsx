import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { useTheme } from '../constants/theme.ts';
import { radii, spacing } from '../constants/tokens.ts';
import { IsInSectionContext, SectionTitle } from './Section.tsx';

/** The surface of a card, for components that are pressable cards. */
export function useCardStyle(): ViewStyle {
  const theme = useTheme();
  return {
    backgroundColor: theme.card,
    borderColor: theme.border,
    borderWidth: 1,
    borderRadius: radii.lg,
    boxShadow: theme.cardShadow,
  };
}

interface CardProps extends ViewProps {
  title?: string;
  /** Shown at the end of the title's row. */
  action?: ReactNode;
}

export function Card({
  title,
  action,
  style,
  children,
  ...props
}: CardProps): ReactNode {
  const cardStyle = useCardStyle();
  return (
    <View style={[cardStyle, styles.card, style]} {...props}>
      {title !== undefined && <SectionTitle title={title} action={action} />}
      <IsInSectionContext value>{children}</IsInSectionContext>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
});
