import GitMerge from 'lucide-react-native/icons/git-merge';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button.tsx';
import { Dialog } from '../Dialog.tsx';
import { Field } from '../fields/Field.tsx';
import { Column } from '../Layout.tsx';
import { SelectionCard } from '../SelectionCard.tsx';
import { Text } from '../Text.tsx';

const VERSIONS = ['local', 'remote'] as const;
type Version = (typeof VERSIONS)[number];

export interface FieldConflict extends Record<
  Version,
  string | null | undefined
> {
  name: string;
  label: string;
}

interface ConflictDialogProps {
  conflicts: FieldConflict[];
  /** Receives the fields for which the other person's value was chosen. */
  onResolve: (remoteNames: string[]) => void;
  onDismiss: () => void;
}

/** Asks which value to keep for each field that two people changed. */
export function ConflictDialog({
  conflicts,
  onResolve,
  onDismiss,
}: ConflictDialogProps): ReactNode {
  const { t } = useTranslation();
  const [choices, setChoices] = useState<Record<string, Version>>({});
  const names = conflicts.map(({ name }) => name);
  return (
    <Dialog
      title={t('editConflict.title')}
      icon={GitMerge}
      iconTone="warning"
      maxWidth={480}
      onDismiss={onDismiss}>
      <Text color="secondary">{t('editConflict.message')}</Text>
      {conflicts.map(({ name, label, ...texts }) => (
        <Field key={name} label={label}>
          <Column role="radiogroup" aria-label={label} gap="sm">
            {VERSIONS.map((version) => (
              <SelectionCard
                key={version}
                title={t(`editConflict.${version}`)}
                isSelected={choices[name] === version}
                onPress={() => setChoices({ ...choices, [name]: version })}>
                <Text color="secondary">
                  {texts[version] || t('editConflict.empty')}
                </Text>
              </SelectionCard>
            ))}
          </Column>
        </Field>
      ))}
      <Button
        label={t('common.save')}
        disabled={names.some((name) => !choices[name])}
        onPress={() =>
          onResolve(names.filter((name) => choices[name] === 'remote'))
        }
      />
    </Dialog>
  );
}
