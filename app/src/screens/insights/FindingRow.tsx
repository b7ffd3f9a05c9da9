import type { Series } from '@sagitta/core/imaging/series.ts';
import type { Finding } from '@sagitta/core/insights/schemas.ts';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCardStyle } from '../../components/Card.tsx';
import { Column } from '../../components/Layout.tsx';
import { Text } from '../../components/Text.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { useTheme } from '../../constants/theme.ts';
import { radii, spacing } from '../../constants/tokens.ts';
import { joinLabels } from '../../utils/caseLabels.ts';

interface FindingRowProps {
  /** Also on the finding's box in the viewer. */
  number: number;
  finding: Finding;
  series: Series | undefined;
  onPress: () => void;
}

export function FindingRow({
  number,
  finding,
  series,
  onPress,
}: FindingRowProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const cardStyle = useCardStyle();
  const seriesNumber = series?.seriesNumber ?? null;
  return (
    <Touchable style={[cardStyle, styles.row]} onPress={onPress}>
      <Column
        align="center"
        justify="center"
        style={[styles.badge, { backgroundColor: theme.tints.ai }]}>
        <Text variant="label" color="ai">
          {number}
        </Text>
      </Column>
      <Column grows gap="xs">
        <Text>{finding.text}</Text>
        <Text variant="caption" color="secondary">
          {joinLabels(
            seriesNumber === null
              ? series?.description
              : t('insights.series', { seriesNumber }),
            t('insights.image', { imageNumber: finding.frame + 1 }),
            t('insights.confidence', {
              percent: Math.round(finding.confidence * 100),
            }),
          )}
        </Text>
      </Column>
      <ScanEye size={20} color={theme.text.muted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.md,
  },
  badge: { minWidth: 28, minHeight: 28, borderRadius: radii.full },
});
