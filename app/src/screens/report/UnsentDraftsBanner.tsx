import { useNavigation } from '@react-navigation/native';
import FileClock from 'lucide-react-native/icons/file-clock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBanner } from '../../components/AppBanner.tsx';
import { Button } from '../../components/Button.tsx';
import { Dialog } from '../../components/Dialog.tsx';
import { Row } from '../../components/Layout.tsx';
import { Text } from '../../components/Text.tsx';
import { contentWidths } from '../../constants/tokens.ts';
import { joinLabels } from '../../utils/caseLabels.ts';
import { formatDateTime } from '../../utils/dateFormats.ts';
import { OrphanedRecordingCard } from '../dictation/OrphanedRecordingCard.tsx';
import { createLocalRecordStore } from './drafts/localRecords.ts';
import { useDraftOutbox, type DeniedDraft } from './drafts/useDraftOutbox.ts';
import {
  useOrphanedAddenda,
  useOrphanedRecordings,
} from './drafts/useOrphanedWork.ts';
import { UnsentDraftCard } from './UnsentDraftCard.tsx';
import { UnsentWorkCard } from './UnsentWorkCard.tsx';

/** Keeps unsent text and recordings within reach after their author has lost the case, or access to it. */
export function UnsentDraftsBanner(): ReactNode {
  const { t } = useTranslation();
  const drafts = useDraftOutbox();
  const addenda = useOrphanedAddenda();
  const recordings = useOrphanedRecordings();
  if (drafts.length + addenda.length + recordings.length === 0) return null;
  return (
    <DeniedDrafts drafts={drafts}>
      {addenda.map(({ editorId, caseId, caseName, storedAt, text }) => (
        <UnsentWorkCard
          key={editorId}
          title={t('report.unsent.addendum')}
          caption={joinLabels(
            caseName,
            formatDateTime(new Date(storedAt).toISOString()),
          )}
          text={text}
          onDiscard={() =>
            createLocalRecordStore('addendum', caseId).removeRecord(editorId)
          }>
          <Text selectable variant="note">
            {text}
          </Text>
        </UnsentWorkCard>
      ))}
      {recordings.map(({ caseId, ...props }) => (
        <OrphanedRecordingCard key={caseId} {...props} />
      ))}
    </DeniedDrafts>
  );
}

function DeniedDrafts({
  drafts,
  children,
}: {
  drafts: DeniedDraft[];
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function openReport(caseId: string): void {
    setIsOpen(false);
    navigation.navigate('Report', { caseId });
  }

  return (
    <>
      <AppBanner
        tone="warning"
        icon={FileClock}
        title={t('report.unsent.banner')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={t('report.unsent.title')}
          icon={FileClock}
          iconTone="warning"
          maxWidth={contentWidths.form}
          onDismiss={() => setIsOpen(false)}>
          <Text color="secondary">{t('report.unsent.message')}</Text>
          {drafts.map((draft) => (
            <UnsentDraftCard
              key={draft.editorId}
              caseId={draft.caseId}
              draft={draft}>
              <Row justify="space-between">
                <Text variant="caption" color="secondary">
                  {formatDateTime(new Date(draft.storedAt).toISOString())}
                </Text>
                <Button
                  isCompact
                  variant="tinted"
                  label={t('case.openReport')}
                  onPress={() => openReport(draft.caseId)}
                />
              </Row>
            </UnsentDraftCard>
          ))}
          {children}
        </Dialog>
      )}
    </>
  );
}
