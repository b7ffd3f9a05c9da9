import { parseReportHtml } from '@sagitta/core/reports/document/parseReportHtml.ts';
import type { ReportSection } from '@sagitta/core/reports/document/sections.ts';
import {
  findEditedSections,
  mergeSections,
} from '@sagitta/core/reports/templates.ts';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../../components/Button.tsx';
import { Dialog } from '../../../components/Dialog.tsx';
import { Text } from '../../../components/Text.tsx';
import { Touchable } from '../../../components/Touchable.tsx';
import { useTheme } from '../../../constants/theme.ts';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../constants/tokens.ts';
import type { DraftProps } from '../editor/DraftProps.ts';
import { useTemplateRequest } from './templateRequests.ts';
import { TemplateSheet } from './TemplateSheet.tsx';
import {
  applyTemplate,
  useTemplateChoices,
  type TemplateChoice,
} from './useTemplateChoices.ts';

/** Names the draft's template and changes it, asking first if text has been typed. */
export function TemplateButton({ caseDetail, session }: DraftProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const { choices } = useTemplateChoices(caseDetail);
  const templateId = useStore(session.store, (state) => state.templateId);
  const [showsSheet, setShowsSheet] = useState(false);
  const [pendingChoice, setPendingChoice] = useState<TemplateChoice | null>(
    null,
  );
  const currentChoice = choices.find(
    (choice) => choice.templateId === templateId,
  );

  const listEditedSections = (): ReportSection[] =>
    findEditedSections(
      parseReportHtml(session.getContent().bodyHtml),
      currentChoice?.renderBlocks() ?? [],
    );

  function changeTemplate(
    choice: TemplateChoice,
    keptSections: ReportSection[],
  ): void {
    setPendingChoice(null);
    applyTemplate(
      session,
      choice,
      mergeSections(choice.renderBlocks(), keptSections),
    );
  }

  function selectTemplate(choice: TemplateChoice): void {
    if (listEditedSections().length > 0) setPendingChoice(choice);
    else changeTemplate(choice, []);
  }

  useTemplateRequest(caseDetail.id, choices, (choice) => {
    if (choice.templateId !== templateId) selectTemplate(choice);
  });

  return (
    <>
      <Touchable
        aria-label={`${t('report.templates.change')}: ${currentChoice?.label ?? ''}`}
        style={styles.button}
        onPress={() => setShowsSheet(true)}>
        <FileText size={18} color={theme.text.accent} />
        <Text variant="bodyStrong" numberOfLines={1}>
          {currentChoice?.label ?? t('report.templates.change')}
        </Text>
        <ChevronDown size={18} color={theme.text.muted} />
      </Touchable>
      {showsSheet && (
        <TemplateSheet
          choices={choices}
          templateId={templateId}
          onSelect={selectTemplate}
          onDismiss={() => setShowsSheet(false)}
        />
      )}
      {pendingChoice && (
        <Dialog
          title={t('report.templates.change')}
          icon={FileText}
          onDismiss={() => setPendingChoice(null)}>
          <Text color="secondary">
            {t('report.templates.editedMessage', {
              sections: listEditedSections()
                .map(
                  ({ title }) => title || t('report.templates.untitledSection'),
                )
                .join(', '),
            })}
          </Text>
          <Button
            isCompact
            label={t('report.templates.keepText')}
            onPress={() => changeTemplate(pendingChoice, listEditedSections())}
          />
          <Button
            isCompact
            variant="destructive"
            label={t('report.templates.replaceText')}
            onPress={() => changeTemplate(pendingChoice, [])}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
    outlineOffset: -2,
  },
});
