import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../../components/OptionSheet.tsx';
import { joinLabels } from '../../../utils/caseLabels.ts';
import type { TemplateChoice } from './useTemplateChoices.ts';

interface TemplateSheetProps {
  choices: TemplateChoice[];
  templateId?: string | null;
  onSelect: (choice: TemplateChoice) => void;
  onDismiss: () => void;
}

export function TemplateSheet({
  choices,
  templateId,
  onSelect,
  onDismiss,
}: TemplateSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <OptionSheet
      title={t('report.templates.choose')}
      options={choices.map((choice) => ({
        value: choice.templateId,
        label: choice.label,
        caption: joinLabels(
          choice.isBestMatch && t('report.templates.bestMatch'),
          choice.caption,
        ),
        icon: FileText,
        tone: choice.matchesModality ? 'accent' : 'neutral',
      }))}
      value={templateId}
      onSelect={(value) => {
        const choice = choices.find((other) => other.templateId === value);
        if (choice) onSelect(choice);
      }}
      onDismiss={onDismiss}
    />
  );
}
