import type { TemplateFields } from '@sagitta/core/reports/schemas.ts';

/** The report of a normal study. */
export interface DefaultTemplate extends Omit<TemplateFields, 'sections'> {
  technique: string;
  findings: string[];
  impression: string;
}
