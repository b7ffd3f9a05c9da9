import { useNavigation } from '@react-navigation/native';
import type { CaseSummary } from '@sagitta/core/cases/schemas.ts';
import { isCaseClaimable } from '@sagitta/core/cases/status.ts';
import { useTranslation } from 'react-i18next';
import {
  CaseStatusChip,
  PriorityChip,
} from '../../components/cases/CaseChips.tsx';
import type { TableDefinition } from '../../components/lists/Table.tsx';
import { Text } from '../../components/Text.tsx';
import { usePermission } from '../../store/memberContext.ts';
import {
  formatPatientReference,
  formatStudyName,
} from '../../utils/caseLabels.ts';
import { CaseAge } from './CaseAge.tsx';
import { ClaimButton } from './ClaimButton.tsx';

export function useCaseTable(): TableDefinition<CaseSummary> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canClaim = usePermission('cases:claim');
  return {
    onRowPress: ({ id }) => navigation.navigate('Case', { caseId: id }),
    columns: [
      {
        title: t('caseFields.priority'),
        width: 80,
        renderCell: ({ priority }) => <PriorityChip priority={priority} />,
      },
      {
        title: t('caseFields.study'),
        renderCell: (item) => (
          <Text variant="bodyStrong" numberOfLines={1}>
            {formatStudyName(item)}
          </Text>
        ),
      },
      {
        title: t('caseFields.patient'),
        renderCell: ({ patient }) => formatPatientReference(patient),
      },
      {
        title: t('caseFields.location'),
        renderCell: (item) => item.locationName,
      },
      {
        title: t('caseFields.sinceUpload'),
        width: 110,
        renderCell: (item) => <CaseAge caseSummary={item} />,
      },
      {
        title: t('caseFields.assignee'),
        renderCell: (item) => item.assigneeName,
      },
      {
        title: t('caseFields.status'),
        renderCell: (item) => <CaseStatusChip caseState={item} />,
      },
    ],
    ...(canClaim && {
      actionWidth: 116,
      renderAction: (item) =>
        isCaseClaimable(item) && (
          <ClaimButton caseSummary={item} variant="text" />
        ),
    }),
  };
}
