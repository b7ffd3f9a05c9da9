import { useIsFocused, useNavigation } from '@react-navigation/native';
import {
  setupProgressSchema,
  type SetupProgress,
} from '@sagitta/core/tenants/schemas.ts';
import Building from 'lucide-react-native/icons/building';
import Check from 'lucide-react-native/icons/check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Upload from 'lucide-react-native/icons/upload';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { Column, Row } from '../../components/Layout.tsx';
import { SettingsGroup, SettingsRow } from '../../components/SettingsGroup.tsx';
import { Text } from '../../components/Text.tsx';
import { spacing } from '../../constants/tokens.ts';
import {
  useSetupProgressQuery,
  useUpdateTenantMutation,
} from '../../services/adminService.ts';
import {
  useLocationsQuery,
  useTenantQuery,
} from '../../services/tenantService.ts';
import { usePermission } from '../../store/memberContext.ts';

const STEPS = setupProgressSchema.keyof().options;

const STEP_ICONS = {
  hasLocationDetails: Building,
  hasTeam: Users,
  hasDoctor: Stethoscope,
  hasPatient: UserPlus,
  hasStudy: Upload,
};

/** Shown to admins until every step is done or one of them hides it. */
export function SetupChecklist(): ReactNode {
  return usePermission('tenant:manage') && <UndismissedChecklist />;
}

function UndismissedChecklist(): ReactNode {
  const isFocused = useIsFocused();
  const isShown = useTenantQuery().data?.isSetupDismissed === false;
  const progress = useSetupProgressQuery(isShown && isFocused).data;
  const isIncomplete = progress && STEPS.some((step) => !progress[step]);
  return isShown && isIncomplete && <ChecklistSteps progress={progress} />;
}

function ChecklistSteps({ progress }: { progress: SetupProgress }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateMutation = useUpdateTenantMutation();
  const locationId = useLocationsQuery().data?.items[0]?.id;
  const stepActions: Record<keyof SetupProgress, () => void> = {
    hasLocationDetails: () =>
      locationId
        ? navigation.navigate('LocationForm', { locationId })
        : navigation.navigate('Locations'),
    hasTeam: () => navigation.navigate('InvitationForm'),
    hasDoctor: () => navigation.navigate('DoctorForm', { locationId }),
    hasPatient: () => navigation.navigate('PatientForm'),
    hasStudy: () => navigation.navigate('Upload'),
  };
  return (
    <SettingsGroup>
      <Row style={styles.header}>
        <Column grows>
          <Text role="heading" aria-level={2} variant="heading">
            {t('tenants.checklist.title')}
          </Text>
          <Text variant="caption" color="secondary">
            {t('tenants.checklist.progress', {
              doneCount: STEPS.filter((step) => progress[step]).length,
              stepCount: STEPS.length,
            })}
          </Text>
        </Column>
        <IconButton
          isPlain
          icon={X}
          label={t('tenants.checklist.dismiss')}
          onPress={() =>
            updateMutation.mutate({ body: { isSetupDismissed: true } })
          }
        />
      </Row>
      {STEPS.map((step) => (
        <SettingsRow
          key={step}
          icon={STEP_ICONS[step]}
          label={t(`tenants.checklist.${step}`)}
          onPress={progress[step] ? undefined : stepActions[step]}>
          {progress[step] && (
            <Chip tone="success" icon={Check} label={t('common.done')} />
          )}
        </SettingsRow>
      ))}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
});
