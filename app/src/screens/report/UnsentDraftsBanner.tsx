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
import { formatDateTime } from '../../utils/dateFormats.ts';
import { useDraftOutbox, type DeniedDraft } from './drafts/useDraftOutbox.ts';
import { UnsentDraftCard } from './UnsentDraftCard.tsx';

/** Keeps unsent report text within reach after its author has lost the case, or access to it. */
export function UnsentDraftsBanner(): ReactNode {
  const drafts = useDraftOutbox();
  return drafts.length > 0 && <DeniedDrafts drafts={drafts} />;
}

function DeniedDrafts({ drafts }: { drafts: DeniedDraft[] }): ReactNode {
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
        </Dialog>
      )}
    </>
  );
}
