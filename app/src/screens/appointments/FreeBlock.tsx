import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text.tsx';
import { Touchable, type TouchableProps } from '../../components/Touchable.tsx';
import { useTheme } from '../../constants/theme.ts';
import { radii, spacing } from '../../constants/tokens.ts';
import { formatUnambiguousTime } from '../../utils/zoneLabels.ts';

interface FreeBlockProps extends TouchableProps {
  start: number;
  timeZone: string;
  doctorName: string;
}

/** A slot to book. It shows its time under the mouse or the keyboard's focus. */
export function FreeBlock({
  start,
  timeZone,
  doctorName,
  ...props
}: FreeBlockProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const [isActive, setIsActive] = useState(false);
  const time = formatUnambiguousTime(start, timeZone);
  return (
    <Touchable
      aria-label={t('appointments.bookSlot', { time, doctorName })}
      onHoverIn={() => setIsActive(true)}
      onHoverOut={() => setIsActive(false)}
      onFocus={() => setIsActive(true)}
      onBlur={() => setIsActive(false)}
      style={[styles.block, isActive && { backgroundColor: theme.hover }]}
      {...props}>
      <Text variant="caption" color={isActive ? 'accent' : 'muted'}>
        {isActive ? `+ ${time}` : '+'}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.sm,
    outlineOffset: -2,
  },
});
