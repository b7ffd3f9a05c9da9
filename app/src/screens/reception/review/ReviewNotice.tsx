import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UserSearch from 'lucide-react-native/icons/user-round-search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewStyle } from 'react-native';
import { Column } from '../../../components/Layout.tsx';
import { Text } from '../../../components/Text.tsx';
import { Touchable } from '../../../components/Touchable.tsx';
import { useTheme } from '../../../constants/theme.ts';
import { radii, spacing } from '../../../constants/tokens.ts';
import { useStudyReviewCountQuery } from '../../../services/receptionService.ts';

/** Leads to the review list. It is absent while no study waits. */
export function ReviewNotice({ style }: { style?: ViewStyle }): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigation = useNavigation();
  const { count = 0, statCount = 0 } = useStudyReviewCountQuery().data ?? {};
  if (count === 0) return null;
  const tone = statCount > 0 ? 'error' : 'warning';
  return (
    <Touchable
      style={[styles.notice, { backgroundColor: theme.tints[tone] }, style]}
      hoverStyle={{ boxShadow: theme.hoverOutline }}
      onPress={() => navigation.navigate('StudyReviews')}>
      <UserSearch size={20} color={theme.text[tone]} />
      <Column grows>
        <Text variant="bodyStrong">{t('studyReview.notice', { count })}</Text>
      </Column>
      {statCount > 0 && (
        <Text variant="label" color="error">
          {`${statCount} ${t('priority.stat')}`}
        </Text>
      )}
      <ChevronRight size={20} color={theme.text[tone]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
  },
});
