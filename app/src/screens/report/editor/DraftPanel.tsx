import type { Case } from '@sagitta/core/cases/schemas.ts';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ErrorState } from '../../../components/states/ErrorState.tsx';
import { useDraftSession } from '../drafts/useDraftSession.ts';
import { PanelScrollView } from '../PanelScrollView.tsx';
import { ReportSkeleton } from '../ReportSkeleton.tsx';
import { TemplateChooser } from '../templates/TemplateChooser.tsx';
import { DraftConflictDialog } from './DraftConflictDialog.tsx';
import { DraftEditor } from './DraftEditor.tsx';

/** Opens the assignee's draft: first the choice of a template, then the editor. */
export function DraftPanel({ caseDetail }: { caseDetail: Case }): ReactNode {
  const { session, isActiveView } = useDraftSession(caseDetail);
  const isLoaded = useStore(session.store, (state) => state.isLoaded);
  const isBlank = useStore(session.store, (state) => state.isBlank);
  const conflict = useStore(session.store, (state) => state.conflict);
  const loadError = useStore(
    session.store,
    (state) => !state.isLoaded && state.error,
  );

  if (loadError)
    return <ErrorState error={loadError} onRetry={() => session.openDraft()} />;
  if (!isLoaded || !isActiveView) {
    return (
      <PanelScrollView>
        <ReportSkeleton />
      </PanelScrollView>
    );
  }
  const Content = isBlank ? TemplateChooser : DraftEditor;
  return (
    <>
      <Content caseDetail={caseDetail} session={session} />
      {conflict && (
        <DraftConflictDialog
          key={conflict.draftRevision}
          session={session}
          serverDraft={conflict}
        />
      )}
    </>
  );
}
