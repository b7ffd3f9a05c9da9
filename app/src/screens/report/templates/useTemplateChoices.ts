import type { Case } from '@sagitta/core/cases/schemas.ts';
import type { ReportBlock } from '@sagitta/core/reports/document/blocks.ts';
import { serializeBlocks } from '@sagitta/core/reports/document/serializeBlocks.ts';
import {
  rankTemplates,
  renderTemplate,
} from '@sagitta/core/reports/templates.ts';
import { useTranslation } from 'react-i18next';
import type { QueryState } from '../../../services/api/getVisibleData.ts';
import { useTemplatesQuery } from '../../../services/reportService.ts';
import { buildBlankSections } from '../../templates/buildBlankSections.ts';
import type { DraftSession } from '../drafts/DraftSession.ts';

export interface TemplateChoice {
  /** Null for the blank report. */
  templateId: string | null;
  label: string;
  caption?: string;
  matchesModality?: boolean;
  isBestMatch?: boolean;
  renderBlocks: () => ReportBlock[];
}

/** The tenant's templates, best match first, and the blank report. */
export function useTemplateChoices(caseDetail: Case): {
  query: QueryState<unknown>;
  choices: TemplateChoice[];
  blankChoice: TemplateChoice;
} {
  const { t } = useTranslation();
  const query = useTemplatesQuery();
  const choices = rankTemplates(query.data ?? [], caseDetail).map(
    ({ template, matchesModality, matchesBodyPart }, index) => ({
      templateId: template.id,
      label: template.name,
      caption: t(`modality.${template.modality}`),
      matchesModality,
      isBestMatch: index === 0 && matchesBodyPart,
      renderBlocks: () => renderTemplate(template.sections, caseDetail),
    }),
  );
  const historySections = caseDetail.history
    ? [{ title: t('caseFields.history'), defaultText: '{history}' }]
    : [];
  const blankChoice = {
    templateId: null,
    label: t('report.templates.blank'),
    renderBlocks: () =>
      renderTemplate([...historySections, ...buildBlankSections()], caseDetail),
  };
  return { query, choices: [...choices, blankChoice], blankChoice };
}

export function applyTemplate(
  session: DraftSession,
  { templateId, renderBlocks }: TemplateChoice,
  blocks = renderBlocks(),
): void {
  session.replaceContent({ templateId, bodyHtml: serializeBlocks(blocks) });
}
