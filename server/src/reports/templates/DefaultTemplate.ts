import type { Language } from '@sagitta/core/auth/schemas.ts';
import type { TemplateFields } from '@sagitta/core/reports/schemas.ts';

/** The report of a normal study. */
interface NormalReport {
  name: string;
  technique: string;
  findings: string[];
  impression: string;
}

export type DefaultTemplate = Pick<TemplateFields, 'modality' | 'bodyParts'> &
  Record<Language, NormalReport>;
