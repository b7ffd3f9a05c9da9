import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Text } from '../../../components/Text.tsx';
import type { TextColor } from '../../../constants/theme.ts';

export function CodeText({
  text,
  color,
}: {
  text: string;
  color?: TextColor;
}): ReactNode {
  return (
    <Text selectable variant="caption" color={color} style={styles.code}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontSize: 12,
  },
});
