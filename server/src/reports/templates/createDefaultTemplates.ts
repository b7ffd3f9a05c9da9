import type { TemplateFields } from '@sagitta/core/reports/schemas.ts';
import type { TenantContext } from '../../infrastructure/database/contexts.ts';
import { CT_TEMPLATES } from './ctTemplates.ts';
import { MR_TEMPLATES } from './mrTemplates.ts';
import { RADIOGRAPHY_TEMPLATES } from './radiographyTemplates.ts';
import { ULTRASOUND_TEMPLATES } from './ultrasoundTemplates.ts';

const DEFAULT_TEMPLATES: TemplateFields[] = [
  ...CT_TEMPLATES,
  ...MR_TEMPLATES,
  ...RADIOGRAPHY_TEMPLATES,
  ...ULTRASOUND_TEMPLATES,
].map(({ technique, findings, impression, ...fields }) => ({
  ...fields,
  sections: [
    { title: 'Clinical history', defaultText: '{history}' },
    { title: 'Technique', defaultText: technique },
    { title: 'Comparison', defaultText: 'None.' },
    { title: 'Findings', defaultText: findings.join('\n') },
    { title: 'Impression', defaultText: impression },
  ],
}));

export async function createDefaultTemplates({
  db,
  tenantId,
}: TenantContext): Promise<void> {
  await db
    .insertInto('reportTemplates')
    .values(
      DEFAULT_TEMPLATES.map((template) => ({
        ...template,
        tenantId,
        sections: JSON.stringify(template.sections),
      })),
    )
    .execute();
}
