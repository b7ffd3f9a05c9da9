import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/Layout.tsx';
import {
  Skeleton,
  SkeletonBlock,
} from '../../../components/states/Skeleton.tsx';
import { darkTheme } from '../../../constants/theme.ts';
import { spacing } from '../../../constants/tokens.ts';

const CAPTION_LINE = { height: 10, color: darkTheme.skeleton };

export function ViewportSkeleton(): ReactNode {
  return (
    <View style={styles.viewport}>
      <Skeleton>
        {[120, 88].map((width) => (
          <Row key={width} justify="space-between">
            <SkeletonBlock width={width} {...CAPTION_LINE} />
            <SkeletonBlock width={width} {...CAPTION_LINE} />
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
