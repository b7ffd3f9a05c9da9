import type { Membership } from '@sagitta/core/tenants/schemas.ts';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  SettingsGroup,
  SettingsRow,
} from '../../../components/SettingsGroup.tsx';
import { useUpdateMembershipMutation } from '../../../services/adminService.ts';
import { requestConfirmation } from '../../../store/confirmationStore.ts';
import { showSuccessToast } from '../../../utils/toasts.ts';

/** Deactivates or reactivates a member, after a confirmation. */
export function ActivationGroup({
  membership: { id, active, displayName: name },
}: {
  membership: Membership;
}): ReactNode {
  const { t } = useTranslation();
  const updateMutation = useUpdateMembershipMutation();
  const action = active ? 'deactivate' : 'reactivate';
  const label = t(`admin.member.${action}`);

  async function confirmChange(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`admin.member.${action}Title`, { name }),
      message: t(`admin.member.${action}Message`),
      confirmLabel: label,
      isDestructive: active,
    });
    if (!isConfirmed) return;
    updateMutation.mutate(
      { params: { id }, body: { active: !active } },
      {
        onSuccess: () =>
          showSuccessToast(t(`admin.member.${action}Done`, { name })),
      },
    );
  }

  return (
    <SettingsGroup>
      <SettingsRow
        icon={active ? UserX : UserCheck}
        label={label}
        isDestructive={active}
        onPress={() => void confirmChange()}
      />
    </SettingsGroup>
  );
}
