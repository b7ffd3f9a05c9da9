import type { NavigationAction } from '@react-navigation/native';
import {
  MAX_RESULTS_PER_KIND,
  type SearchResult,
} from '@sagitta/core/search/schemas.ts';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconTile } from '../../components/IconTile.tsx';
import { Column, Row } from '../../components/Layout.tsx';
import { SectionTitle } from '../../components/Section.tsx';
import { Text } from '../../components/Text.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { useTheme } from '../../constants/theme.ts';
import { radii, spacing } from '../../constants/tokens.ts';
import { scrollIntoView } from '../../services/platform/scrollIntoView';
import type { EntryDescription } from '../patients/describeEntry.tsx';

type ResultRow = EntryDescription & Pick<SearchResult, 'id' | 'kind'>;

interface SearchResultsProps {
  /** Grouped by kind. */
  rows: ResultRow[];
  /** The row that Enter opens. */
  activeId: string | undefined;
  onOpen: (action: NavigationAction) => void;
}

export function SearchResults({
  rows,
  activeId,
  onOpen,
}: SearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const hasFullGroup = rows.some(
    ({ kind }, index) => kind === rows[index + MAX_RESULTS_PER_KIND - 1]?.kind,
  );
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      {rows.map(
        ({ id, kind, icon, title, caption, chips, openAction }, index) => (
          <Fragment key={id}>
            {kind !== rows[index - 1]?.kind && (
              <View style={styles.heading}>
                <SectionTitle title={t(`search.kinds.${kind}`)} />
              </View>
            )}
            <View ref={id === activeId ? scrollIntoView : undefined}>
              <Touchable
                aria-current={id === activeId}
                onPress={() => onOpen(openAction)}
                style={[
                  styles.row,
                  id === activeId && { backgroundColor: theme.hover },
                ]}>
                <IconTile icon={icon} size={32} />
                <Column grows>
                  <Row wraps gap="xs" justify="space-between">
                    <Text variant="bodyStrong" style={styles.bounded}>
                      {title}
                    </Text>
                    <Row wraps gap="xs" style={styles.bounded}>
                      {chips}
                    </Row>
                  </Row>
                  <Text variant="caption" color="secondary">
                    {caption}
                  </Text>
                </Column>
              </Touchable>
            </View>
          </Fragment>
        ),
      )}
      {hasFullGroup && (
        <Text
          variant="caption"
          color="secondary"
          align="center"
          style={styles.note}>
          {t('search.truncated')}
        </Text>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  heading: { padding: spacing.sm, paddingTop: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    padding: spacing.sm,
    borderRadius: radii.control,
    outlineOffset: -2,
  },
  bounded: { maxWidth: '100%' },
  note: { padding: spacing.lg },
});
