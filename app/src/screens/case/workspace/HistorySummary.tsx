import type { Case } from '@sagitta/core/cases/schemas.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useCardStyle } from '../../../components/Card.tsx';
import { Text } from '../../../components/Text.tsx';
import { radii, spacing } from '../../../constants/tokens.ts';
import { formatAgeAndSex } from '../formatAgeAndSex.ts';

/** Keeps the clinical question in view while the reader works in another panel. */
export function HistorySummary({
  caseDetail,
}: {
  caseDetail: Case;
}): ReactNode {
  const { t } = useTranslation();
  const cardStyle = useCardStyle();
  return (
    <ScrollView
      role="note"
      aria-label={t('caseFields.history')}
      style={[cardStyle, styles.card]}
      contentContainerStyle={styles.content}>
      <Text selectable variant="caption" color="secondary">
        <Text variant="label">{`${formatAgeAndSex(caseDetail)}  `}</Text>
        {caseDetail.history || t('case.noHistory')}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Four and a half lines: the cut line shows that the text goes on.
  card: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: 92,
    marginTop: spacing.sm,
    marginHorizontal: spacing.md,
    borderRadius: radii.md,
  },
  content: { paddingVertical: spacing.sm, paddingHorizontal: spacing.md },
});
