import type { LucideIcon } from 'lucide-react-native';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Callout } from '../../../components/Callout.tsx';
import { Chip } from '../../../components/Chip.tsx';
import type { Tone } from '../../../constants/theme.ts';
import { getErrorMessage } from '../../../utils/errorMessages.ts';
import {
  getSaveStatus,
  isRefused,
  type SaveStatus,
} from '../drafts/draftState.ts';
import type { DraftProps } from './DraftProps.ts';

const STATUS_CHIPS: Record<SaveStatus, { tone: Tone; icon: LucideIcon }> = {
  saved: { tone: 'success', icon: CloudCheck },
  saving: { tone: 'neutral', icon: CloudUpload },
  savedLocally: { tone: 'warning', icon: CloudOff },
  unsaved: { tone: 'error', icon: TriangleAlert },
};

export function SaveStatusChip({
  session,
}: Pick<DraftProps, 'session'>): ReactNode {
  const { t } = useTranslation();
  const status = useStore(session.store, getSaveStatus);
  return (
    <Chip label={t(`report.saveStatus.${status}`)} {...STATUS_CHIPS[status]} />
  );
}

/** Explains a failure that waiting won't cure. */
export function SaveFailureNotice({
  session,
}: Pick<DraftProps, 'session'>): ReactNode {
  const { t } = useTranslation();
  const state = useStore(session.store);
  if (isRefused(state)) {
    return <Callout tone="error" message={getErrorMessage(state.error)} />;
  }
  return (
    getSaveStatus(state) === 'unsaved' && (
      <Callout tone="error" message={t('report.unsavedNotice')} />
    )
  );
}
