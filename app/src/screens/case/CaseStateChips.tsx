import type { Case } from '@sagitta/core/cases/schemas.ts';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import {
  CaseStatusChip,
  PriorityChip,
} from '../../components/cases/CaseChips.tsx';
import { Chip } from '../../components/Chip.tsx';
import { Row } from '../../components/Layout.tsx';
import { spacing } from '../../constants/tokens.ts';
import { CaseDeadline } from '../worklist/CaseDeadline.tsx';

export function CaseStateChips({
  caseDetail,
}: {
  caseDetail: Case;
}): ReactNode {
  const { priority, assigneeName } = caseDetail;
  return (
    <Row wraps style={{ paddingRight: spacing.sm }}>
      <PriorityChip priority={priority} />
      <CaseStatusChip caseState={caseDetail} />
      {assigneeName !== null && <Chip icon={UserRound} label={assigneeName} />}
      <CaseDeadline caseSummary={caseDetail} />
    </Row>
  );
}
