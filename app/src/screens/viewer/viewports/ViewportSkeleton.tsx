import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/Layout.tsx';
import {
  Skeleton,
  SkeletonBlock,
} from '../../../components/states/Skeleton.tsx';
import { darkTheme } from '../../../constants/theme.ts';
import { spacing } from '../../../constants/tokens.ts';

export function ViewportSkeleton(): ReactNode {
  return (
    <View style={styles.viewport}>
      <Skeleton>
        {[120, 88].map((width) => (
          <Row key={width} justify="space-between">
            <SkeletonBlock width={width} height={10} />
            <SkeletonBlock width={width} height={10} />
          </Row>
        ))}
      </Skeleton>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {
    flex: 1,
    padding: spacing.md,
    backgroundColor: darkTheme.viewport,
  },
});
