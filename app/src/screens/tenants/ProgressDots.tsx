import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/Layout.tsx';
import { useTheme } from '../../constants/theme.ts';
import { radii } from '../../constants/tokens.ts';

interface ProgressDotsProps {
  stepIndex: number;
  stepCount: number;
}

export function ProgressDots({
  stepIndex,
  stepCount,
}: ProgressDotsProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <Row
      accessible
      role="img"
      aria-label={t('tenants.setup.progress', {
        step: stepIndex + 1,
        stepCount,
      })}
      justify="center">
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index === stepIndex && styles.currentDot,
            {
              backgroundColor:
                index > stepIndex ? theme.borderStrong : theme.fills.accent,
            },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: radii.full },
  currentDot: { width: 24 },
});
