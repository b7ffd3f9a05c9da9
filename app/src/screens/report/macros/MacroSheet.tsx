import type { Macro } from '@sagitta/core/reports/schemas.ts';
import { randomUUID } from 'expo-crypto';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.tsx';
import { SearchField } from '../../../components/fields/SearchField.tsx';
import { IconButton } from '../../../components/IconButton.tsx';
import { ListRow } from '../../../components/ListRow.tsx';
import { Sheet } from '../../../components/Sheet.tsx';
import { QueryContent } from '../../../components/states/QueryContent.tsx';
import { CardSkeletons } from '../../../components/states/Skeleton.tsx';
import { Text } from '../../../components/Text.tsx';
import { useMacrosQuery } from '../../../services/reportService.ts';
import { matchesQuery } from '../../../utils/searchOptions.ts';
import { MacroDialog } from './MacroDialog.tsx';

const SEARCH_THRESHOLD = 6;

interface MacroSheetProps {
  onInsert: (text: string) => void;
  onDismiss: () => void;
}

export function MacroSheet({
  onInsert,
  onDismiss,
}: MacroSheetProps): ReactNode {
  const { t } = useTranslation();
  const macrosQuery = useMacrosQuery();
  const [editedMacro, setEditedMacro] = useState<Macro | null>(null);
  if (editedMacro)
    return (
      <MacroDialog macro={editedMacro} onDismiss={() => setEditedMacro(null)} />
    );

  function insertMacro({ text }: Macro): void {
    onDismiss();
    // The editor can take the focus only after the sheet has released it.
    setTimeout(() => onInsert(text));
  }

  return (
    <Sheet title={t('report.macros.title')} icon={Zap} onDismiss={onDismiss}>
      <Text color="secondary">{t('report.macros.hint')}</Text>
      <Button
        isCompact
        variant="tinted"
        icon={Plus}
        label={t('report.macros.new')}
        onPress={() =>
          setEditedMacro({ id: randomUUID(), shortcut: '', text: '' })
        }
      />
      <QueryContent query={macrosQuery} skeleton={<CardSkeletons count={2} />}>
        {(macros) => (
          <MacroList
            macros={macros}
            onSelect={insertMacro}
            onEdit={setEditedMacro}
          />
        )}
      </QueryContent>
    </Sheet>
  );
}

interface MacroListProps {
  macros: Macro[];
  onSelect: (macro: Macro) => void;
  onEdit: (macro: Macro) => void;
}

function MacroList({ macros, onSelect, onEdit }: MacroListProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = macros.filter(({ shortcut, text }) =>
    matchesQuery(`.${shortcut} ${text}`, query),
  );
  return (
    <>
      {macros.length > SEARCH_THRESHOLD && (
        <SearchField
          label={t('common.search')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {matches.map((macro) => (
        <ListRow
          key={macro.id}
          title={`.${macro.shortcut}`}
          caption={macro.text}
          onPress={() => onSelect(macro)}
          action={
            <IconButton
              isPlain
              icon={Pencil}
              label={t('report.macros.edit', { shortcut: macro.shortcut })}
              onPress={() => onEdit(macro)}
            />
          }
        />
      ))}
      {query !== '' && matches.length === 0 && (
        <Text color="secondary" align="center">
          {t('common.noMatches')}
        </Text>
      )}
    </>
  );
}
