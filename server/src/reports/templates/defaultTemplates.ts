import type { Language } from '@sagitta/core/auth/schemas.ts';
import { sql } from 'kysely';
import type { TenantContext } from '../../infrastructure/database/contexts.ts';
import { CT_TEMPLATES } from './ctTemplates.ts';
import type { DefaultTemplate } from './DefaultTemplate.ts';
import { MR_TEMPLATES } from './mrTemplates.ts';
import { RADIOGRAPHY_TEMPLATES } from './radiographyTemplates.ts';
import { ULTRASOUND_TEMPLATES } from './ultrasoundTemplates.ts';

const DEFAULT_TEMPLATES = [
  ...CT_TEMPLATES,
  ...MR_TEMPLATES,
  ...RADIOGRAPHY_TEMPLATES,
  ...ULTRASOUND_TEMPLATES,
];

const SECTION_TEXTS = {
  en: {
    history: 'Clinical history',
    technique: 'Technique',
    comparison: 'Comparison',
    noComparison: 'None.',
    findings: 'Findings',
    impression: 'Impression',
  },
  pl: {
    history: 'Dane kliniczne',
    technique: 'Technika',
    comparison: 'Porównanie',
    noComparison: 'Brak.',
    findings: 'Opis',
    impression: 'Wnioski',
  },
};

function buildTextColumns(
  template: DefaultTemplate,
  language: Language,
): { name: string; sections: string } {
  const { name, technique, findings, impression } = template[language];
  const texts = SECTION_TEXTS[language];
  const sections = [
    { title: texts.history, defaultText: '{history}' },
    { title: texts.technique, defaultText: technique },
    { title: texts.comparison, defaultText: texts.noComparison },
    { title: texts.findings, defaultText: findings.join('\n') },
    { title: texts.impression, defaultText: impression },
  ];
  return { name, sections: JSON.stringify(sections) };
}

export async function createDefaultTemplates(
  { db, tenantId }: TenantContext,
  language: Language,
): Promise<void> {
  await db
    .insertInto('reportTemplates')
    .values(
      DEFAULT_TEMPLATES.map((template) => ({
        ...buildTextColumns(template, language),
        tenantId,
        modality: template.modality,
        bodyParts: template.bodyParts,
      })),
    )
    .execute();
}

/** Changes only the default templates whose name and text are unedited. */
export async function translateDefaultTemplates(
  { db, tenantId }: TenantContext,
  sourceLanguage: Language,
  targetLanguage: Language,
): Promise<void> {
  await Promise.all(
    DEFAULT_TEMPLATES.map((template) => {
      const { name, sections } = buildTextColumns(template, sourceLanguage);
      return db
        .updateTable('reportTemplates')
        .set((eb) => ({
          ...buildTextColumns(template, targetLanguage),
          revision: eb('revision', '+', 1),
        }))
        .where((eb) => eb.and({ tenantId, name, isDeleted: false }))
        .where(sql<boolean>`sections = ${sections}`)
        .execute();
    }),
  );
}
