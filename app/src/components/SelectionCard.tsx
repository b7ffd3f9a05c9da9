import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../constants/theme.ts';
import { radii } from '../constants/tokens.ts';
import { ListRow, type ListRowProps } from './ListRow.tsx';

/** One option of several. Put the options in a view with the role `radiogroup`. */
export function SelectionCard({
  isSelected,
  ...props
}: ListRowProps & { isSelected: boolean }): ReactNode {
  const theme = useTheme();
  const Indicator = isSelected ? CircleCheck : Circle;
  return (
    <ListRow
      showsFullText
      role="radio"
      aria-checked={isSelected}
      haptic="selection"
      style={[styles.card, isSelected && { borderColor: theme.fills.accent }]}
      hoverStyle={{ backgroundColor: theme.hover, borderRadius: radii.lg }}
      trailing={
        <Indicator
          size={22}
          color={theme.text[isSelected ? 'accent' : 'muted']}
        />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 80, borderRadius: radii.lg },
});
