import { useNavigation } from '@react-navigation/native';
import { accessSchema } from '@sagitta/core/tenants/access.ts';
import type { Membership } from '@sagitta/core/tenants/schemas.ts';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout.tsx';
import {
  FormScreen,
  PendingFormScreen,
} from '../../../components/forms/FormScreen.tsx';
import { useRecordSubmit } from '../../../components/forms/useRecordSubmit.tsx';
import { useZodForm } from '../../../components/forms/useZodForm.ts';
import { useOpenSection } from '../../../navigation/sections.ts';
import type { ScreenProps } from '../../../navigation/types.ts';
import {
  fetchMembership,
  useMembershipsQuery,
  useUpdateMembershipMutation,
} from '../../../services/adminService.ts';
import { useLocationsQuery } from '../../../services/tenantService.ts';
import { useMember } from '../../../store/memberContext.ts';
import { showSuccessToast } from '../../../utils/toasts.ts';
import { formatLocations } from '../accessLabels.ts';
import { describeFields } from '../fieldLabels.ts';
import { AccessFields, resolveAccess } from './AccessFields.tsx';
import { ActivationGroup } from './ActivationGroup.tsx';

export function MemberScreen({ route }: ScreenProps<'Member'>): ReactNode {
  const { t } = useTranslation();
  const membershipsQuery = useMembershipsQuery();
  const membership = membershipsQuery.data?.find(
    ({ id }) => id === route.params.membershipId,
  );
  return membership ? (
    <MemberForm key={membership.id} membership={membership} />
  ) : (
    <PendingFormScreen
      title={t('admin.team.title')}
      icon={User}
      query={membershipsQuery}
      isRecordMissing={membershipsQuery.isSuccess}
    />
  );
}

function MemberForm({ membership }: { membership: Membership }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSection = useOpenSection();
  const locations = useLocationsQuery().data?.items ?? [];
  const updateMutation = useUpdateMembershipMutation();
  const form = useZodForm(accessSchema, accessSchema.parse(membership));
  const { control, formState } = form;
  const role = useWatch({ control, name: 'role' });
  const isSelfDemotion = useMember().id === membership.id && role !== 'admin';
  const { submitForm, conflictDialog } = useRecordSubmit(form, {
    record: membership,
    buildFormValues: (record) => accessSchema.parse(record),
    describeValues: (values) => ({
      ...describeFields(values),
      locationIds: {
        label: t('admin.fields.locations'),
        value: formatLocations(values, locations),
      },
    }),
    updateRecord: (values, { id, revision }) =>
      updateMutation.mutateAsync({
        params: { id },
        body: { ...resolveAccess(values), revision },
      }),
    fetchRecord: fetchMembership,
    onSaved() {
      showSuccessToast(t('admin.saved'));
      if (isSelfDemotion) openSection('Dashboard');
      else navigation.goBack();
    },
  });
  return (
    <FormScreen
      title={membership.displayName}
      subtitle={membership.email}
      icon={User}
      isSubmitting={formState.isSubmitting}
      onSubmit={submitForm}>
      {!membership.active && (
        <Callout
          tone="neutral"
          title={t('admin.team.status.deactivated')}
          message={t('admin.member.deactivatedNote')}
        />
      )}
      <AccessFields control={control} />
      {isSelfDemotion && (
        <Callout tone="warning" message={t('admin.member.ownRoleWarning')} />
      )}
      {formState.isDirty && membership.active && membership.canSignReports && (
        <Callout tone="info" message={t('admin.member.releaseNote')} />
      )}
      <ActivationGroup membership={membership} />
      {conflictDialog}
    </FormScreen>
  );
}
