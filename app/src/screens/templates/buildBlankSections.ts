import type { TemplateSection } from '@sagitta/core/reports/schemas.ts';
import i18next from 'i18next';

export function buildBlankSections(): TemplateSection[] {
  return [
    { title: i18next.t('report.templates.findings'), defaultText: '' },
    { title: i18next.t('report.templates.impression'), defaultText: '' },
  ];
}
