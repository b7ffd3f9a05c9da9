import type { LucideIcon } from 'lucide-react-native';
import Bold from 'lucide-react-native/icons/bold';
import Brackets from 'lucide-react-native/icons/brackets';
import Heading from 'lucide-react-native/icons/heading';
import Italic from 'lucide-react-native/icons/italic';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Underline from 'lucide-react-native/icons/underline';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { IconButton } from '../../../components/IconButton.tsx';
import { Column } from '../../../components/Layout.tsx';
import { showInfoToast } from '../../../utils/toasts.ts';
import { MacroSheet } from '../macros/MacroSheet.tsx';
import {
  TEXT_FORMATS,
  type RichTextHandle,
  type TextFormat,
} from '../richText/types.ts';
import { insertAtCursor, selectAdjacentField } from './editorCommands.ts';

const FORMAT_ICONS: Record<TextFormat, LucideIcon> = {
  bold: Bold,
  italic: Italic,
  underline: Underline,
  bulletList: List,
  orderedList: ListOrdered,
  heading: Heading,
};

interface EditorToolbarProps {
  editor: RichTextHandle | null;
  activeFormats: TextFormat[];
}

export function EditorToolbar({
  editor,
  activeFormats,
}: EditorToolbarProps): ReactNode {
  const { t } = useTranslation();
  const [showsMacros, setShowsMacros] = useState(false);

  function selectNextField(): void {
    if (editor && !selectAdjacentField(editor, 'next', { wrapsAround: true })) {
      showInfoToast(t('report.editor.noFields'));
    }
  }

  return (
    <ScrollView
      horizontal
      role="toolbar"
      aria-label={t('report.editor.toolbar')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.toolbar}
      contentContainerStyle={styles.content}>
      {TEXT_FORMATS.map((format) => (
        <IconButton
          key={format}
          isPlain
          icon={FORMAT_ICONS[format]}
          label={t(`report.editor.formats.${format}`)}
          isActive={activeFormats.includes(format)}
          onPress={() => editor?.toggleFormat(format)}
        />
      ))}
      <Column grows />
      <IconButton
        icon={Brackets}
        label={t('report.editor.nextField')}
        onPress={selectNextField}
      />
      <IconButton
        icon={Zap}
        label={t('report.macros.title')}
        onPress={() => setShowsMacros(true)}
      />
      {showsMacros && editor && (
        <MacroSheet
          onInsert={(text) => insertAtCursor(editor, text)}
          onDismiss={() => setShowsMacros(false)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexGrow: 0 },
  content: { flexGrow: 1 },
});
