import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CaseCell } from '../../components/cases/CaseCell.tsx';
import {
  CaseStatusChip,
  PriorityChip,
} from '../../components/cases/CaseChips.tsx';
import { Chip, ChipRow } from '../../components/Chip.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { PagedList } from '../../components/lists/PagedList.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { EmptyState } from '../../components/states/EmptyState.tsx';
import { Text } from '../../components/Text.tsx';
import { SECTION_ICONS } from '../../navigation/sections.ts';
import { useReceivedGrantsQuery } from '../../services/sharingService.ts';
import { formatCaseReference } from '../../utils/caseLabels.ts';
import { formatGrantOrigin } from './formatGrantOrigin.ts';

export function SharedCasesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const grantsQuery = useReceivedGrantsQuery();
  return (
    <Screen
      title={t('sections.SharedCases')}
      icon={SECTION_ICONS.SharedCases}
      width="full"
      scrolls={false}>
      <PagedList
        label={t('sections.SharedCases')}
        query={grantsQuery}
        emptyState={
          <EmptyState icon={Inbox} message={t('sharing.grants.noneReceived')} />
        }
        table={{
          columns: [
            {
              title: t('caseFields.priority'),
              width: 72,
              renderCell: (grant) => (
                <PriorityChip priority={grant.case.priority} />
              ),
            },
            {
              title: t('caseFields.study'),
              renderCell: (grant) => <CaseCell caseSummary={grant.case} />,
            },
            {
              title: t('caseFields.location'),
              renderCell: (grant) => (
                <Text variant="caption">{grant.case.locationName}</Text>
              ),
            },
            {
              title: t('sharing.grants.origin'),
              flex: 1.8,
              renderCell: (grant) => (
                <Text variant="caption">{formatGrantOrigin(grant)}</Text>
              ),
            },
            {
              title: t('caseFields.status'),
              renderCell: (grant) => <CaseStatusChip caseState={grant.case} />,
            },
          ],
          onRowPress: (grant) =>
            navigation.navigate('Case', { caseId: grant.case.id }),
        }}
        renderRow={(grant) => (
          <ListRow
            title={formatCaseReference(grant.case)}
            caption={formatGrantOrigin(grant)}
            onPress={() =>
              navigation.navigate('Case', { caseId: grant.case.id })
            }>
            <ChipRow>
              <PriorityChip priority={grant.case.priority} />
              <CaseStatusChip caseState={grant.case} />
              <Chip label={grant.case.locationName} />
            </ChipRow>
          </ListRow>
        )}
      />
    </Screen>
  );
}
