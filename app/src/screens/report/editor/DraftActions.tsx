import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button.tsx';
import { Row } from '../../../components/Layout.tsx';
import { checkDictationIsFinished } from '../../dictation/dictationStore.ts';
import { SignReportDialog } from '../signing/SignReportDialog.tsx';
import type { DraftProps } from './DraftProps.ts';

/** The last row of the editor's action bar. `children` go before its buttons. */
export function DraftActions({
  caseDetail,
  session,
  children,
}: DraftProps & { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [htmlToSign, setHtmlToSign] = useState<string | null>(null);
  return (
    <Row>
      {children}
      <Button
        isCompact
        variant="secondary"
        label={t('report.editor.saveDraft')}
        style={styles.button}
        onPress={() => void session.saveNow()}
      />
      <Button
        isCompact
        icon={ShieldCheck}
        label={t('report.editor.sign')}
        style={styles.button}
        onPress={() => {
          if (checkDictationIsFinished(caseDetail.id)) {
            setHtmlToSign(session.getContent().bodyHtml);
          }
        }}
      />
      {htmlToSign !== null && (
        <SignReportDialog
          caseDetail={caseDetail}
          session={session}
          bodyHtml={htmlToSign}
          onDismiss={() => setHtmlToSign(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
