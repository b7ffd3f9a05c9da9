import { AUDIT_ACTIONS } from '@sagitta/core/audit/actions.ts';
import {
  locationFieldsSchema,
  tenantChangesSchema,
} from '@sagitta/core/tenants/schemas.ts';
import { expect, test } from 'vitest';
import { catalogues } from '../../../app/src/localization/catalogues.ts';

function listUnlabelled(names, language, getLabels) {
  return names.filter(
    (name) =>
      !catalogues.some((catalogue) => getLabels(catalogue[language])?.[name]),
  );
}

test.for(['en', 'pl'])(
  'has a label for every audit action in %s',
  (language) => {
    expect(
      listUnlabelled(AUDIT_ACTIONS, language, (texts) => texts.audit?.actions),
    ).toEqual([]);
  },
);

test.for(['en', 'pl'])(
  'has a label for every audited setting in %s',
  (language) => {
    const { revision, ...fields } = {
      ...tenantChangesSchema.shape,
      ...locationFieldsSchema.shape,
    };
    expect(
      listUnlabelled(
        Object.keys(fields),
        language,
        (texts) => texts.admin?.fields,
      ),
    ).toEqual([]);
  },
);
