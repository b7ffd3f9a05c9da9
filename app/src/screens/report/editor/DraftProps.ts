import type { Case } from '@sagitta/core/cases/schemas.ts';
import type { DraftSession } from '../drafts/DraftSession.ts';

export interface DraftProps {
  caseDetail: Case;
  session: DraftSession;
}
