import { useNavigation } from '@react-navigation/native';
import {
  templateFieldsSchema,
  type ReportTemplate,
  type TemplateFields,
} from '@sagitta/core/reports/schemas.ts';
import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listModalityOptions } from '../../components/cases/listModalityOptions.ts';
import {
  FormSelectField,
  FormTextField,
} from '../../components/forms/FormFields.tsx';
import {
  FormScreen,
  PendingFormScreen,
} from '../../components/forms/FormScreen.tsx';
import { useRecordSubmit } from '../../components/forms/useRecordSubmit.tsx';
import { useZodForm } from '../../components/forms/useZodForm.ts';
import { IconButton } from '../../components/IconButton.tsx';
import type { ScreenProps } from '../../navigation/types.ts';
import {
  fetchTemplate,
  useCreateTemplateMutation,
  useDeleteTemplateMutation,
  useTemplateQuery,
  useUpdateTemplateMutation,
} from '../../services/reportService.ts';
import { requestConfirmation } from '../../store/confirmationStore.ts';
import { showSuccessToast } from '../../utils/toasts.ts';
import { buildBlankSections } from './buildBlankSections.ts';
import { SectionFields } from './SectionFields.tsx';

export function TemplateFormScreen({
  route,
}: ScreenProps<'TemplateForm'>): ReactNode {
  const { t } = useTranslation();
  const templateId = route.params?.templateId;
  const templateQuery = useTemplateQuery(templateId);
  const template = templateQuery.data;
  if (template || !templateId)
    return <TemplateForm key={templateId} template={template} />;
  return (
    <PendingFormScreen
      title={t('templates.edit')}
      icon={FileText}
      query={templateQuery}
    />
  );
}

function buildFormValues({
  id,
  revision,
  ...fields
}: ReportTemplate): TemplateFields {
  return fields;
}

function TemplateForm({ template }: { template?: ReportTemplate }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'TemplateForm'>['navigation']>();
  const createMutation = useCreateTemplateMutation();
  const updateMutation = useUpdateTemplateMutation();
  const deleteMutation = useDeleteTemplateMutation();
  const form = useZodForm(
    templateFieldsSchema,
    template
      ? buildFormValues(template)
      : {
          name: '',
          modality: 'CT',
          bodyParts: '',
          sections: buildBlankSections(),
        },
  );
  const { submitForm, conflictDialog } = useRecordSubmit(form, {
    record: template,
    buildFormValues,
    describeValues: ({ name, modality, bodyParts, sections }) => ({
      name: { label: t('templates.name'), value: name },
      modality: {
        label: t('caseFields.modality'),
        value: t(`modality.${modality}`),
      },
      bodyParts: { label: t('templates.bodyParts'), value: bodyParts },
      sections: {
        label: t('templates.sections'),
        value: sections
          .map(({ title, defaultText }) => `${title}: ${defaultText}`)
          .join('\n'),
      },
    }),
    createRecord: (values, id) =>
      createMutation.mutateAsync({ body: { ...values, id } }),
    updateRecord: (values, { id, revision }) =>
      updateMutation.mutateAsync({
        params: { id },
        body: { ...values, revision },
      }),
    fetchRecord: fetchTemplate,
    onSaved() {
      showSuccessToast(t('templates.saved'));
      navigation.popTo('Templates');
    },
  });

  async function deleteTemplate({ id, name }: ReportTemplate): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('templates.delete'),
      message: t('templates.deleteMessage', { name }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Clears the dirty state, so that leaving doesn't ask about unsaved changes.
    form.reset(form.getValues());
    deleteMutation.mutate(
      { params: { id } },
      { onSuccess: () => navigation.popTo('Templates') },
    );
  }

  return (
    <FormScreen
      title={t(template ? 'templates.edit' : 'templates.new')}
      icon={FileText}

      actions={
        template && (
          <IconButton
            icon={Trash}
            label={t('templates.delete')}
            onPress={() => void deleteTemplate(template)}
          />
        )
      }
      isSubmitting={form.formState.isSubmitting}
      onSubmit={submitForm}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('templates.name')}
      />
      <FormSelectField
        control={form.control}
        name="modality"
        label={t('caseFields.modality')}
        options={listModalityOptions()}
      />
      <FormTextField
        control={form.control}
        name="bodyParts"
        label={t('templates.bodyParts')}
        hint={t('templates.bodyPartsHint')}
        autoCapitalize="none"
      />
      <SectionFields form={form} />
      {conflictDialog}
    </FormScreen>
  );
}
