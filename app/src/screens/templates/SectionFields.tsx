import { MAX_TEMPLATE_SECTION_COUNT } from '@sagitta/core/reports/limits.ts';
import type {
  TemplateFields,
  templateFieldsSchema,
} from '@sagitta/core/reports/schemas.ts';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { z } from 'zod';
import { getSectionRole } from '@sagitta/core/reports/document/sections.ts';
import { Button } from '../../components/Button.tsx';
import { Callout } from '../../components/Callout.tsx';
import { Card } from '../../components/Card.tsx';
import { FormTextField } from '../../components/forms/FormFields.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { Row } from '../../components/Layout.tsx';
import { spacing } from '../../constants/tokens.ts';
import { requestConfirmation } from '../../store/confirmationStore.ts';

interface SectionFieldsProps {
  form: UseFormReturn<
    z.input<typeof templateFieldsSchema>,
    unknown,
    TemplateFields
  >;
}

export function SectionFields({
  form: { control, getValues },
}: SectionFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { fields, append, move, remove } = useFieldArray({
    control,
    name: 'sections',
  });

  async function removeSection(index: number): Promise<void> {
    const isConfirmed =
      !getValues(`sections.${index}.defaultText`).trim() ||
      (await requestConfirmation({
        title: t('templates.removeSection'),
        message: t('templates.removeSectionMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      }));
    if (isConfirmed) remove(index);
  }

  return (
    <>
      <Callout tone="accent" message={t('templates.syntax')} />
      {fields.map((field, index) => (
        <Card
          key={field.id}
          role="group"
          aria-label={t('templates.section', { number: index + 1 })}
          title={t('templates.section', { number: index + 1 })}
          action={
            <Row style={styles.actions}>
              <IconButton
                isPlain
                icon={ArrowUp}
                label={t('templates.moveUp')}
                disabled={index === 0}
                onPress={() => move(index, index - 1)}
              />
              <IconButton
                isPlain
                icon={ArrowDown}
                label={t('templates.moveDown')}
                disabled={index === fields.length - 1}
                onPress={() => move(index, index + 1)}
              />
              <IconButton
                isPlain
                icon={X}
                label={t('templates.removeSection')}
                disabled={fields.length === 1}
                onPress={() => void removeSection(index)}
              />
            </Row>
          }>
          <FormTextField
            control={control}
            name={`sections.${index}.title`}
            label={t('templates.sectionTitle')}
          />
          <FormTextField
            control={control}
            name={`sections.${index}.defaultText`}
            label={t('templates.sectionText')}
            multiline
            style={
              getSectionRole(field.title) === 'findings' && styles.findings
            }
          />
        </Card>
      ))}
      <Button
        isCompact
        variant="tinted"
        icon={Plus}
        label={t('templates.addSection')}
        disabled={fields.length >= MAX_TEMPLATE_SECTION_COUNT}
        onPress={() => append({ title: '', defaultText: '' })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 0, margin: -spacing.md },
  findings: { minHeight: 280 },
});
