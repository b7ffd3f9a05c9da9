import { useNavigation } from '@react-navigation/native';
import type { Case } from '@sagitta/core/cases/schemas.ts';
import { isCaseMovable, isCaseOpen } from '@sagitta/core/cases/status.ts';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton.tsx';
import { OptionSheet } from '../../components/OptionSheet.tsx';
import { useOpenSection } from '../../navigation/sections.ts';
import { useCasePermission, usePermission } from '../../store/memberContext.ts';
import { LazyMoveCaseSheet } from '../upload/patientCheck/LazyMoveCaseSheet.tsx';
import { useCaseActions } from '../worklist/actions/useCaseActions.tsx';

/** The less frequent actions on a case. */
export function CaseMenu({ caseDetail }: { caseDetail: Case }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canWrite = useCasePermission('cases:write', caseDetail);
  const canManage = usePermission('cases:manage');
  const [openSheet, setOpenSheet] = useState<'menu' | 'move'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const { id: caseId, status } = caseDetail;
  const openSection = useOpenSection();
  const caseActions = useCaseActions({
    onReleased: () => openSection('Worklist'),
  });

  const recordActions = [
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
      isAvailable: canManage && isCaseMovable(status),
      label: t('moveCase.title'),
      icon: ArrowRightLeft,
      onPress: () => setOpenSheet('move'),
    },
  ].filter((action) => action.isAvailable);
  const actions = [...recordActions, ...caseActions.listActions(caseDetail)];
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
      {caseActions.sheet}
    </>
  );
}
