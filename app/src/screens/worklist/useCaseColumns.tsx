import type { CaseSummary } from '@sagitta/core/cases/schemas.ts';
import { useTranslation } from 'react-i18next';
import { CaseCell } from '../../components/cases/CaseCell.tsx';
import {
  CaseStatusChip,
  PriorityChip,
} from '../../components/cases/CaseChips.tsx';
import { Column, Row } from '../../components/Layout.tsx';
import { CaptionedCell } from '../../components/lists/CaptionedCell.tsx';
import type { TableColumn } from '../../components/lists/Table.tsx';
import { Text } from '../../components/Text.tsx';
import { UnreadMessageCount } from '../chat/UnreadMessageCount.tsx';
import { CaseAge } from './CaseAge.tsx';
import { CaseDeadline } from './CaseDeadline.tsx';

/** A narrow table has the same contents, in cells of two lines. */
export function useCaseColumns(isNarrow: boolean): TableColumn<CaseSummary>[] {
  const { t } = useTranslation();
  const narrowColumns: TableColumn<CaseSummary>[] = [
    {
      title: t('caseFields.location'),
      flex: 1.3,
      renderCell: (item) => (
        <CaptionedCell
          showsFullText
          title={item.locationName}
          caption={item.assigneeName}
        />
      ),
    },
    {
      title: t('caseFields.sinceUpload'),
      width: 172,
      renderCell: (item) => (
        <Column grows>
          <CaseAge caseSummary={item} />
          <CaseDeadline caseSummary={item} />
        </Column>
      ),
    },
  ];
  const wideColumns: TableColumn<CaseSummary>[] = [
    {
      title: t('caseFields.location'),
      renderCell: (item) => <Text variant="caption">{item.locationName}</Text>,
    },
    {
      title: t('caseFields.sinceUpload'),
      width: 120,
      renderCell: (item) => <CaseAge caseSummary={item} />,
    },
    {
      title: t('worklist.deadline'),
      width: 172,
      renderCell: (item) => <CaseDeadline caseSummary={item} />,
    },
    {
      title: t('caseFields.assignee'),
      renderCell: (item) => <Text variant="caption">{item.assigneeName}</Text>,
    },
  ];
  return [
    {
      title: t('caseFields.priority'),
      width: 72,
      renderCell: ({ priority }) => <PriorityChip priority={priority} />,
    },
    {
      title: t('caseFields.study'),
      flex: 1.3,
      renderCell: (item) => <CaseCell caseSummary={item} />,
    },
    ...(isNarrow ? narrowColumns : wideColumns),
    {
      title: t('caseFields.status'),
      renderCell: (item) => (
        <Row grows wraps gap="xs">
          <CaseStatusChip caseState={item} />
          <UnreadMessageCount caseId={item.id} />
        </Row>
      ),
    },
  ];
}
