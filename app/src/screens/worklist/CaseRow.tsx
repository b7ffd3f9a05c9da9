import { useNavigation } from '@react-navigation/native';
import type { CaseSummary } from '@sagitta/core/cases/schemas.ts';
import { isCaseClaimable } from '@sagitta/core/cases/status.ts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  CaseStatusChip,
  PriorityChip,
} from '../../components/cases/CaseChips.tsx';
import { Row } from '../../components/Layout.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { usePermission } from '../../store/memberContext.ts';
import {
  formatPatientReference,
  formatStudyName,
  joinLabels,
} from '../../utils/caseLabels.ts';
import { CaseAge } from './CaseAge.tsx';
import { ClaimButton } from './ClaimButton.tsx';

export function CaseRow({
  caseSummary,
}: {
  caseSummary: CaseSummary;
}): ReactNode {
  const navigation = useNavigation();
  const canClaim = usePermission('cases:claim') && isCaseClaimable(caseSummary);
  const { id, patient, priority, locationName, assigneeName } = caseSummary;
  return (
    <ListRow
      title={joinLabels(
        formatStudyName(caseSummary),
        formatPatientReference(patient),
      )}
      caption={joinLabels(locationName, assigneeName)}
      onPress={() => navigation.navigate('Case', { caseId: id })}
      action={
        canClaim && <ClaimButton caseSummary={caseSummary} variant="tinted" />
      }>
      <Row wraps style={styles.chips}>
        <PriorityChip priority={priority} />
        <CaseStatusChip caseState={caseSummary} />
        <CaseAge caseSummary={caseSummary} />
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  chips: { gap: 6, marginTop: 6 },
});
