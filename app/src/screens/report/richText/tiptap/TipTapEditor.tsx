import type { Editor } from '@tiptap/core';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../../../constants/theme.ts';
import { buildEditorCss } from '../buildEditorCss.ts';
import {
  createTipTapEditor,
  EDITOR_CLASS,
  setEditorLabel,
} from './createTipTapEditor.ts';
import { createTipTapHandle } from './createTipTapHandle.ts';
import type { RichTextEditorProps } from '../types.ts';

// Below 16, Safari on iOS zooms the page when the editor takes the focus.
const BROWSER_CSS = `
  .${EDITOR_CLASS} { min-height: 100%; }
  @supports (-webkit-touch-callout: none) { .${EDITOR_CLASS} { font-size: 16px; } }`;

export function TipTapEditor(props: RichTextEditorProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const containerRef = useRef<HTMLDivElement>(null);
  const editorRef = useRef<Editor>(null);
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    const editor: Editor = createTipTapEditor(containerRef.current, () =>
      getProps(),
    );
    editorRef.current = editor;
    const detachEditor = getProps().onAttach(createTipTapHandle(editor));
    return () => {
      detachEditor();
      editor.destroy();
    };
  }, []);
  useEffect(() => {
    if (editorRef.current) setEditorLabel(editorRef.current, props.label);
  }, [props.label]);

  return (
    <>
      <style>
        {buildEditorCss(`.${EDITOR_CLASS}`, theme, t('report.aiSuggested')) +
          BROWSER_CSS}
      </style>
      <div ref={containerRef} style={containerStyle} />
    </>
  );
}

// Containment keeps a keystroke's layout inside the editor.
const containerStyle = {
  flex: 1,
  overflowY: 'auto',
  contain: 'strict',
} as const;
