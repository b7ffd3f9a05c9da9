import type { NavigationAction } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../components/fields/SearchField.tsx';
import { Column } from '../../components/Layout.tsx';
import { EmptyState } from '../../components/states/EmptyState.tsx';
import { QueryContent } from '../../components/states/QueryContent.tsx';
import { CardSkeletons } from '../../components/states/Skeleton.tsx';
import { useSearchQuery } from '../../services/searchService.ts';
import { usePermission } from '../../store/memberContext.ts';
import { useDebouncedValue } from '../../utils/useDebouncedValue.ts';
import { useIsDesktop } from '../../utils/useLayout.ts';
import { describeResult } from './describeResult.tsx';
import { SearchResults } from './SearchResults.tsx';

const DEBOUNCE_MS = 120;
const INDEX_STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

/** The search box over its results. On a desktop, the arrow keys and Enter pick one. */
export function SearchPanel({
  onOpen,
}: {
  onOpen: (action: NavigationAction) => void;
}): ReactNode {
  const { t } = useTranslation();
  const isDesktop = useIsDesktop();
  const canManageDoctors = usePermission('doctors:manage');
  const [text, setText] = useState('');
  const [activeIndex, setActiveIndex] = useState(0);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const query = useDebouncedValue(text.trim(), DEBOUNCE_MS);
  const searchQuery = useSearchQuery(query);
  const rows = (searchQuery.data?.items ?? []).map((result) => ({
    id: result.id,
    kind: result.kind,
    ...describeResult(result, canManageDoctors),
  }));

  // Enter waits for the results of the whole text: a barcode scanner sends it at once.
  const isCurrent = query === text.trim() && !searchQuery.isPlaceholderData;
  const submittedRow = isSubmitted && isCurrent ? rows[activeIndex] : undefined;
  const openSubmittedRow = useEffectEvent(() => {
    if (submittedRow) onOpen(submittedRow.openAction);
  });
  useEffect(() => openSubmittedRow(), [submittedRow?.id]);

  return (
    <Column grows gap="sm">
      <SearchField
        autoFocus
        label={t('search.placeholder')}
        value={text}
        blurOnSubmit={!isDesktop}
        onChangeText={(nextText) => {
          setText(nextText);
          setActiveIndex(0);
          setIsSubmitted(false);
        }}
        onSubmitEditing={() => setIsSubmitted(isDesktop)}
        onKeyPress={(event) => {
          const step = INDEX_STEPS[event.nativeEvent.key];
          if (!step || rows.length === 0) return;
          event.preventDefault();
          setIsSubmitted(false);
          setActiveIndex((activeIndex + step + rows.length) % rows.length);
        }}
      />
      {text.trim() === '' ? (
        <EmptyState icon={Search} message={t('search.hint')} />
      ) : (
        <QueryContent
          query={searchQuery}
          skeleton={<CardSkeletons count={3} />}>
          {() =>
            rows.length > 0 ? (
              <SearchResults
                rows={rows}
                activeId={isDesktop ? rows[activeIndex]?.id : undefined}
                onOpen={onOpen}
              />
            ) : (
              <EmptyState icon={SearchX} message={t('common.noMatches')} />
            )
          }
        </QueryContent>
      )}
    </Column>
  );
}
