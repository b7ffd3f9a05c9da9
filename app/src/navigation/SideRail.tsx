import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { BrandMark } from '../components/BrandMark.tsx';
import { Column } from '../components/Layout.tsx';
import { useTheme } from '../constants/theme.ts';
import { spacing } from '../constants/tokens.ts';
import { RailSearchButton } from '../screens/search/RailSearchButton.tsx';
import { UploadIndicator } from '../screens/upload/queue/UploadIndicator.tsx';
import { SectionButton } from './SectionButton.tsx';
import { useSections } from './sections.ts';

export function SideRail({ activeName }: { activeName?: string }): ReactNode {
  const theme = useTheme();
  const { primary } = useSections();
  return (
    <SafeAreaView
      role="navigation"
      edges={['top', 'bottom', 'left']}
      style={[
        styles.rail,
        { backgroundColor: theme.canvas, borderColor: theme.border },
      ]}>
      <ScrollView
        contentContainerStyle={styles.content}
        showsVerticalScrollIndicator={false}>
        <Column align="center" justify="center" style={styles.brand}>
          <BrandMark size={40} />
        </Column>
        <RailSearchButton />
        <Column role="tablist" gap="xs">
          {primary.map((name) => (
            <SectionButton
              key={name}
              name={name}
              isActive={name === activeName}
              placement="rail"
            />
          ))}
        </Column>
      </ScrollView>
      <UploadIndicator placement="rail" />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  rail: { borderRightWidth: 1 },
  content: { width: 96, paddingHorizontal: 6, paddingBottom: spacing.sm },
  brand: { height: 68, marginBottom: spacing.xs },
});
