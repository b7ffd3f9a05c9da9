import { accessSchema } from '@sagitta/core/tenants/access.ts';
import {
  INVITATION_LIFETIME_DAYS,
  newInvitationSchema,
  type Location,
} from '@sagitta/core/tenants/schemas.ts';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormEmailField } from '../../../components/forms/FormFields.tsx';
import {
  FormScreen,
  PendingFormScreen,
} from '../../../components/forms/FormScreen.tsx';
import { useSubmit } from '../../../components/forms/useSubmit.ts';
import { useUnsavedChangesGuard } from '../../../components/forms/useUnsavedChangesGuard.ts';
import { useZodForm } from '../../../components/forms/useZodForm.ts';
import { useCreateInvitationMutation } from '../../../services/adminService.ts';
import { useLocationsQuery } from '../../../services/tenantService.ts';
import { useLanguage } from '../../../store/preferencesStore.ts';
import { showSuccessToast } from '../../../utils/toasts.ts';
import { AccessFields, resolveAccess } from './AccessFields.tsx';

const formSchema = accessSchema.extend({
  email: newInvitationSchema.shape.email,
});

export function InvitationFormScreen(): ReactNode {
  const { t } = useTranslation();
  const locationsQuery = useLocationsQuery();
  return locationsQuery.data ? (
    <InvitationForm locations={locationsQuery.data.items} />
  ) : (
    <PendingFormScreen
      title={t('admin.invitation.invite')}
      icon={UserPlus}
      query={locationsQuery}
    />
  );
}

function InvitationForm({ locations }: { locations: Location[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const [id] = useState(randomUUID);
  const createMutation = useCreateInvitationMutation();
  const form = useZodForm(formSchema, {
    email: '',
    role: 'radiologist',
    locationIds: locations.length === 1 ? locations.map((item) => item.id) : [],
    canSignReports: false,
  });
  const releaseGuard = useUnsavedChangesGuard(form.formState.isDirty);
  const submitForm = useSubmit(form, async (values) => {
    const { email } = await createMutation.mutateAsync({
      body: { ...resolveAccess(values), id, language },
    });
    showSuccessToast(t('admin.invitation.sent', { email }));
    releaseGuard();
    navigation.goBack();
  });
  return (
    <FormScreen
      title={t('admin.invitation.invite')}
      icon={UserPlus}
      submitLabel={t('admin.invitation.send')}
      isSubmitting={form.formState.isSubmitting}
      onSubmit={submitForm}>
      <FormEmailField
        control={form.control}
        name="email"
        label={t('admin.fields.email')}
        hint={t('admin.invitation.emailHint', {
          dayCount: INVITATION_LIFETIME_DAYS,
        })}
      />
      <AccessFields control={form.control} />
    </FormScreen>
  );
}
