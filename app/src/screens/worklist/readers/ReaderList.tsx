import type { Reader } from '@sagitta/core/allocation/schemas.ts';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../../components/Button.tsx';
import { SearchField } from '../../../components/fields/SearchField.tsx';
import { Column } from '../../../components/Layout.tsx';
import { ListRow } from '../../../components/ListRow.tsx';
import { ListSkeleton } from '../../../components/lists/ListSkeleton.tsx';
import { ShortList } from '../../../components/lists/ShortList.tsx';
import type { TableColumn } from '../../../components/lists/Table.tsx';
import { EmptyState } from '../../../components/states/EmptyState.tsx';
import { QueryContent } from '../../../components/states/QueryContent.tsx';
import { Text } from '../../../components/Text.tsx';
import { useCoverageQuery } from '../../../services/allocationService.ts';
import { joinLabels } from '../../../utils/caseLabels.ts';
import { searchOptions } from '../../../utils/searchOptions.ts';
import {
  formatAvailability,
  getAvailabilityIcon,
} from './availabilityLabels.ts';

const SEARCH_THRESHOLD = 8;

interface ReaderListProps {
  getNote?: (reader: Reader) => string | undefined;
  /** Makes the list a table on a desktop. */
  columns?: TableColumn<Reader>[];
  disabled?: boolean;
  /** Offered while the tenant has no reader. */
  emptyAction?: ButtonProps;
  onSelect: (reader: Reader) => void;
}

/** Each reader with their load. Ordered by name, so that a live change of load moves no row. */
export function ReaderList({
  getNote,
  columns,
  disabled,
  emptyAction,
  onSelect,
}: ReaderListProps): ReactNode {
  const { t } = useTranslation();
  const coverageQuery = useCoverageQuery();
  const [query, setQuery] = useState('');

  function renderReaders(readers: Reader[]): ReactNode {
    const options = readers
      .map((reader) => ({ value: reader, label: reader.displayName }))
      .sort((a, b) => a.label.localeCompare(b.label));
    const matches = searchOptions(options, query);
    if (matches.length === 0)
      return (
        <EmptyState
          icon={Users}
          message={t(query ? 'common.noMatches' : 'readers.empty')}
          action={!query && emptyAction}
        />
      );
    return (
      <ShortList
        items={matches.map(({ value }) => value)}
        getKey={({ userId }) => userId}
        table={columns && { columns, onRowPress: onSelect }}
        renderRow={(reader) => (
          <ListRow
            showsFullText

            icon={getAvailabilityIcon(reader)}
            iconTone={reader.isAvailable ? 'success' : 'neutral'}
            title={reader.displayName}
            caption={joinLabels(formatAvailability(reader), getNote?.(reader))}
            disabled={disabled}
            onPress={() => onSelect(reader)}>
            <Text variant="caption">
              {t('readers.load', {
                assignedCount: reader.assignedCount,
                inProgressCount: reader.inProgressCount,
              })}
            </Text>
          </ListRow>
        )}
      />
    );
  }

  return (
    <QueryContent
      query={coverageQuery}
      skeleton={
        <ListSkeleton table={columns && { columns }} count={2} minHeight={88} />
      }>
      {({ readers }) => (
        <Column gap="sm">
          {readers.length > SEARCH_THRESHOLD && (
            <SearchField
              label={t('common.search')}
              value={query}
              onChangeText={setQuery}
            />
          )}
          {renderReaders(readers)}
        </Column>
      )}
    </QueryContent>
  );
}
