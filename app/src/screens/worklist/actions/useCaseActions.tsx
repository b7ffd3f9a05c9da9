import { isOwnCase } from '@sagitta/core/cases/isOwnCase.ts';
import type { CaseSummary } from '@sagitta/core/cases/schemas.ts';
import { isCaseAssignable, isCaseOpen } from '@sagitta/core/cases/status.ts';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../../components/OptionSheet.tsx';
import type { ScreenAction } from '../../../components/screen/FloatingButton.tsx';
import type { Tone } from '../../../constants/theme.ts';
import { useIsOffline } from '../../../services/offline/useIsOffline.ts';
import { useMember, usePermission } from '../../../store/memberContext.ts';
import { formatCaseReference } from '../../../utils/caseLabels.ts';
import { AssignSheet } from './AssignSheet.tsx';
import { PrioritySheet } from './PrioritySheet.tsx';
import { CancelDialog, ReleaseDialog } from './ReasonDialogs.tsx';

type ActionName = 'assign' | 'priority' | 'release' | 'cancel';

interface CaseAction extends ScreenAction {
  name: ActionName;
  tone?: Tone;
}

export interface CaseActions {
  listActions: (caseSummary: CaseSummary) => CaseAction[];
  openMenu: (caseSummary: CaseSummary) => void;
  openAssignment: (cases: CaseSummary[]) => void;
  /** Render it outside the rows, because a live update can remove a row while its sheet is open. */
  sheet: ReactNode;
}

type OpenSheet =
  | { name: ActionName | 'menu'; caseSummary: CaseSummary }
  | { name: 'selection'; cases: CaseSummary[] };

/** What the member may do to a case from the worklist and from the case's menu. */
export function useCaseActions({
  onSelectionAssigned,
  onReleased,
}: {
  onSelectionAssigned?: () => void;
  onReleased?: () => void;
} = {}): CaseActions {
  const { t } = useTranslation();
  const member = useMember();
  const canManage = usePermission('cases:manage');
  const canWrite = usePermission('cases:write');
  const isOffline = useIsOffline();
  const [openSheet, setOpenSheet] = useState<OpenSheet>();
  const onDismiss = (): void => setOpenSheet(undefined);

  function listActions(caseSummary: CaseSummary): CaseAction[] {
    if (isOffline) return [];
    const { status, assigneeId } = caseSummary;
    if (!isCaseOpen(status) || !isOwnCase(caseSummary, member)) return [];
    const actions: (Omit<CaseAction, 'onPress'> | false)[] = [
      canManage &&
        isCaseAssignable(status) && {
          name: 'assign',
          label: t(assigneeId ? 'worklist.reassign' : 'worklist.assign'),
          icon: UserPlus,
        },
      canWrite && {
        name: 'priority',
        label: t('worklist.changePriority'),
        icon: Flag,
      },
      assigneeId !== null &&
        (canManage || assigneeId === member.userId) && {
          name: 'release',
          label: t('worklist.release.title'),
          icon: Undo2,
        },
      canManage && {
        name: 'cancel',
        label: t('worklist.cancel.title'),
        icon: Ban,
        tone: 'error',
      },
    ];
    return actions
      .filter((action) => action !== false)
      .map((action) => ({
        ...action,
        onPress: () => setOpenSheet({ name: action.name, caseSummary }),
      }));
  }

  function renderSheet(sheet: OpenSheet): ReactNode {
    if (sheet.name === 'selection') {
      return (
        <AssignSheet
          cases={sheet.cases}
          onAssigned={onSelectionAssigned}
          onDismiss={onDismiss}
        />
      );
    }
    const { caseSummary } = sheet;
    const props = { caseSummary, onDismiss };
    switch (sheet.name) {
      case 'assign':
        return <AssignSheet cases={[caseSummary]} onDismiss={onDismiss} />;
      case 'priority':
        return <PrioritySheet {...props} />;
      case 'release':
        return <ReleaseDialog {...props} onReleased={onReleased} />;
      case 'cancel':
        return <CancelDialog {...props} />;
      case 'menu':
        return (
          <OptionSheet
            title={formatCaseReference(caseSummary)}
            options={listActions(caseSummary).map((action) => ({
              ...action,
              value: action.name,
            }))}
            onSelect={(name) => setOpenSheet({ name, caseSummary })}
            onDismiss={onDismiss}
          />
        );
    }
  }

  return {
    listActions,
    openMenu: (caseSummary) => setOpenSheet({ name: 'menu', caseSummary }),
    openAssignment: (cases) => setOpenSheet({ name: 'selection', cases }),
    sheet: openSheet && renderSheet(openSheet),
  };
}
