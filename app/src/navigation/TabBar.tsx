import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useTheme } from '../constants/theme.ts';
import { spacing } from '../constants/tokens.ts';
import { UploadIndicator } from '../screens/upload/queue/UploadIndicator.tsx';
import { SectionButton } from './SectionButton.tsx';
import { useSections } from './sections.ts';

export function TabBar({ activeName }: { activeName?: string }): ReactNode {
  const theme = useTheme();
  const { primary } = useSections();
  const activeTab = primary.find((name) => name === activeName) ?? 'More';
  return (
    <>
      <UploadIndicator placement="tabBar" />
      <SafeAreaView
        role="tablist"
        edges={['bottom', 'left', 'right']}
        style={[
          styles.bar,
          { backgroundColor: theme.canvas, borderColor: theme.border },
        ]}>
        {primary.map((name) => (
          <SectionButton
            key={name}
            name={name}
            isActive={name === activeTab}
            placement="tabBar"
          />
        ))}
      </SafeAreaView>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
  },
});
