import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useCardStyle } from '../../../components/Card.tsx';
import { Column } from '../../../components/Layout.tsx';
import { spacing } from '../../../constants/tokens.ts';
import { useMacrosQuery } from '../../../services/reportService.ts';
import { useIsDesktop } from '../../../utils/useLayout.ts';
import { DictationButton } from '../../dictation/DictationButton.tsx';
import { DictationStatus } from '../../dictation/DictationStatus.tsx';
import { AiDraftButton } from '../../insights/AiDraftButton.tsx';
import { ActionBar } from '../ActionBar.tsx';
import { RichTextEditor } from '../richText/RichTextEditor';
import type { RichTextHandle, TextFormat } from '../richText/types.ts';
import { DraftActions } from './DraftActions.tsx';
import { DraftHeader } from './DraftHeader.tsx';
import type { DraftProps } from './DraftProps.ts';
import { expandMacro, selectAdjacentField } from './editorCommands.ts';
import { EditorToolbar } from './EditorToolbar.tsx';
import { InsertionStrip } from './InsertionStrip.tsx';
import { registerEditor } from './reportInsertion.ts';

export function DraftEditor({ caseDetail, session }: DraftProps): ReactNode {
  const { t } = useTranslation();
  const cardStyle = useCardStyle();
  const contentKey = useStore(session.store, (state) => state.contentKey);
  const { data: macros = [] } = useMacrosQuery();
  const [editor, setEditor] = useState<RichTextHandle | null>(null);
  const [activeFormats, setActiveFormats] = useState<TextFormat[]>([]);
  const formatsKeyRef = useRef('');
  const isDesktop = useIsDesktop();

  const restoreCursor = useCallback(() => {
    const selection = editor?.readText().selection;
    if (selection) editor.selectRange(selection);
  }, [editor]);
  // Back from the viewer, typing continues where it stopped.
  useFocusEffect(restoreCursor);

  function attachEditor(handle: RichTextHandle): () => void {
    setEditor(handle);
    const selection = session.getLastSelection();
    if (selection) handle.selectRange(selection);
    const unregisterEditor = registerEditor(caseDetail.id, handle);
    return () => {
      unregisterEditor();
      session.saveSelection(contentKey, handle.readText().selection);
      setEditor(null);
    };
  }

  function updateFormats(formats: TextFormat[]): void {
    if (formats.join() === formatsKeyRef.current) return;
    formatsKeyRef.current = formats.join();
    setActiveFormats(formats);
  }

  return (
    <>
      <Column grows style={styles.content}>
        <DraftHeader caseDetail={caseDetail} session={session} />
        <Column grows style={[cardStyle, styles.card]}>
          <RichTextEditor
            key={contentKey}
            label={t('report.editor.label')}
            getInitialHtml={() => session.getContent().bodyHtml}
            onAttach={attachEditor}
            onChange={(readHtml) => session.recordEdit(readHtml)}
            onFormatsChange={updateFormats}
            onWordEnd={(word) => editor && expandMacro(editor, word, macros)}
            onTab={(direction) =>
              editor !== null && selectAdjacentField(editor, direction)
            }
          />
        </Column>
      </Column>
      <ActionBar>
        <InsertionStrip caseDetail={caseDetail} editor={editor} />
        <EditorToolbar editor={editor} activeFormats={activeFormats} />
        <DictationStatus caseId={caseDetail.id} />
        <DraftActions caseDetail={caseDetail} session={session}>
          <DictationButton
            caseId={caseDetail.id}
            // On a phone, the focus would open the keyboard.
            onStop={() => isDesktop && restoreCursor()}
          />
          <AiDraftButton caseId={caseDetail.id} />
        </DraftActions>
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md },
  card: { minHeight: 96, overflow: 'hidden' },
});
