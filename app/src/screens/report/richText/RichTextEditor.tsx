import { sanitizeReportHtml } from '@sagitta/core/reports/document/sanitizeReportHtml.ts';
import type { EditorText } from '@sagitta/core/reports/document/textPositions.ts';
import {
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions } from 'react-native';
import { RichEditor } from 'react-native-pell-rich-editor';
import { useTheme } from '../../../constants/theme.ts';
import { subscribeToKeyboardDismissal } from '../../../services/platform/keyboard';
import { recordUserActivity } from '../../../services/session/userActivity.ts';
import { useSessionStore } from '../../../store/sessionStore.ts';
import { buildEditorCss } from './buildEditorCss.ts';
import {
  buildPageCommand,
  PAGE_SCRIPT,
  type PageCommandName,
  type PageMessage,
} from './pell/pageScript.ts';
import type { RichTextEditorProps, RichTextHandle } from './types.ts';

export function RichTextEditor(props: RichTextEditorProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const editorRef = useRef<RichEditor>(null);
  const textRef = useRef<EditorText>({ blocks: [], selection: null });
  const detachRef = useRef<() => void>(undefined);
  const flushCallbacksRef = useRef<(() => void)[]>([]);
  const [crashCount, setCrashCount] = useState(0);
  const { fontScale } = useWindowDimensions();
  const cssText = buildEditorCss(
    'body [contenteditable]',
    theme,
    t('report.aiSuggested'),
    // Android's WebView applies the system's text size by itself.
    Platform.OS === 'ios' ? fontScale : 1,
  );
  const editorStyle = useMemo(
    () => ({ backgroundColor: theme.card, color: theme.text.primary, cssText }),
    [theme, cssText],
  );

  // pell reads its style sheet only when it mounts.
  const pageKey = `${crashCount} ${cssText}`;

  function detachEditor(): void {
    detachRef.current?.();
    detachRef.current = undefined;
    flushCallbacksRef.current = [];
  }

  // A page that is loading would drop a command, such as a transcript.
  useLayoutEffect(() => detachEditor, [pageKey]);
  useEffect(
    () =>
      subscribeToKeyboardDismissal(() =>
        editorRef.current?.blurContentEditor(),
      ),
    [],
  );

  function runCommand(name: PageCommandName, ...parameters: unknown[]): void {
    editorRef.current?.command(buildPageCommand(name, ...parameters));
  }

  function createHandle(): RichTextHandle {
    return {
      readText: () => textRef.current,
      selectRange(range) {
        // A page that reloads behind the lock would take the password's keystrokes.
        if (useSessionStore.getState().isLocked) return;
        editorRef.current?.focusContentEditor();
        runCommand('selectRange', range);
      },
      replaceRange: (range, text) => runCommand('replaceRange', range, text),
      insertBlocks: (blockIndex, html) =>
        runCommand('insertBlocks', blockIndex, html),
      toggleFormat: (format) => runCommand('toggleFormat', format),
      flushCommands(onFlush) {
        flushCallbacksRef.current.push(onFlush);
        runCommand('flushCommands');
      },
    };
  }

  function loadPage(): void {
    detachEditor();
    editorRef.current?.command(PAGE_SCRIPT);
    runCommand(
      'loadHtml',
      sanitizeReportHtml(props.getInitialHtml()),
      props.label,
    );
  }

  function handleMessage({ type, data }: PageMessage): void {
    if (type === 'reportFlush') flushCallbacksRef.current.shift()?.();
    if (type === 'reportWordEnd') props.onWordEnd(data);
    if (type === 'reportTab') props.onTab(data);
    if (type !== 'reportState') return;
    const { html, formats, ...text } = data;
    textRef.current = text;
    props.onFormatsChange(formats);
    if (html !== undefined) {
      // Keystrokes in a WebView don't reach the idle lock's touch handler.
      recordUserActivity();
      props.onChange(() => html);
    }
    detachRef.current ??= props.onAttach(createHandle());
  }

  // The system ends a WebView's process under memory pressure, as from the viewer.
  function restartWebView(): void {
    detachEditor();
    setCrashCount(crashCount + 1);
  }

  return (
    <RichEditor
      key={pageKey}
      ref={editorRef}
      useContainer={false}
      // Its Done button is the only way to close an iPhone's keyboard.
      hideKeyboardAccessoryView={false}
      pasteAsPlainText
      autoCapitalize="sentences"
      editorStyle={editorStyle}
      editorInitializedCallback={loadPage}
      onMessage={(message) => handleMessage(message as PageMessage)}
      onContentProcessDidTerminate={restartWebView}
      onRenderProcessGone={restartWebView}
    />
  );
}
