import { useNavigation } from '@react-navigation/native';
import type { Case } from '@sagitta/core/cases/schemas.ts';
import {
  isCaseDeletable,
  isCaseMovable,
  isCaseOpen,
} from '@sagitta/core/cases/status.ts';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton.tsx';
import { OptionSheet } from '../../components/OptionSheet.tsx';
import { useOpenSection } from '../../navigation/sections.ts';
import { useGoBack } from '../../navigation/useGoBack.ts';
import { useCasePermission, usePermission } from '../../store/memberContext.ts';
import { formatCaseReference } from '../../utils/caseLabels.ts';
import { SecondaryDialog } from '../SecondaryDialog.tsx';
import { LazyMoveCaseSheet } from '../upload/patientCheck/LazyMoveCaseSheet.tsx';
import { useCaseActions } from '../worklist/actions/useCaseActions.tsx';

/** The less frequent actions on a case. */
export function CaseMenu({ caseDetail }: { caseDetail: Case }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canWrite = useCasePermission('cases:write', caseDetail);
  const canManage = usePermission('cases:manage');
  const [openSheet, setOpenSheet] = useState<'menu' | 'move' | 'delete'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const { id: caseId, status, visitId } = caseDetail;
  const openSection = useOpenSection();
  const goBack = useGoBack();
  const caseActions = useCaseActions({
    onReleased: () => openSection('Worklist'),
  });

  const actions = [
    {
      isAvailable: canWrite && isCaseOpen(status),
      label: t('case.editOrder'),
      icon: Pencil,
      onPress: () => navigation.navigate('OrderForm', { caseId }),
    },
    {
      isAvailable: canWrite && status !== 'cancelled',
      label: t('case.addImages'),
      icon: ImagePlus,
      onPress: () => navigation.navigate('Upload', { caseId }),
    },
    {
      isAvailable: canWrite && visitId !== null,
      label: t('appointments.openVisit'),
      icon: Stethoscope,
      onPress: () =>
        navigation.navigate('Visit', { visitId: visitId! }, { pop: true }),
    },
    {
      isAvailable: canManage && isCaseMovable(status),
      label: t('moveCase.title'),
      icon: ArrowRightLeft,
      onPress: () => setOpenSheet('move'),
    },
    ...caseActions
      .listActions(caseDetail)
      .map((action) => ({ ...action, isAvailable: true })),
    {
      isAvailable: canWrite && isCaseDeletable(caseDetail),
      label: t('deletion.case.action'),
      icon: Trash,
      tone: 'error' as const,
      onPress: () => setOpenSheet('delete'),
    },
  ].filter((action) => action.isAvailable);
  if (actions.length === 0) return null;

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('case.actions')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <OptionSheet
          title={t('case.actions')}
          options={actions.map((action, index) => ({
            ...action,
            value: index,
          }))}
          onSelect={(index) => actions[index]?.onPress()}
          onDismiss={closeSheet}
        />
      )}
      {openSheet === 'move' && (
        <LazyMoveCaseSheet caseDetail={caseDetail} onDismiss={closeSheet} />
      )}
      {openSheet === 'delete' && (
        <SecondaryDialog onDismiss={closeSheet}>
          {({ DeleteRecordDialog }) => (
            <DeleteRecordDialog
              kind="case"
              recordId={caseId}
              recordName={formatCaseReference(caseDetail)}
              onDeleted={goBack}
              onDismiss={closeSheet}
            />
          )}
        </SecondaryDialog>
      )}
      {caseActions.sheet}
    </>
  );
}
