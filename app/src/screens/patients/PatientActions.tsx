import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton.tsx';
import { Row } from '../../components/Layout.tsx';
import { Text } from '../../components/Text.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { useTheme } from '../../constants/theme.ts';
import { radii, spacing } from '../../constants/tokens.ts';
import { usePermission } from '../../store/memberContext.ts';
import { useIsNarrow } from '../../utils/useLayout.ts';

const ACTIONS = [
  { screen: 'AppointmentForm', labelKey: 'patients.book', Icon: CalendarPlus },
  { screen: 'VisitForm', labelKey: 'visits.record', Icon: Stethoscope },
  { screen: 'Upload', labelKey: 'worklist.uploadStudy', Icon: Upload },
] as const;

/** The next steps of the day, each with the patient filled in. */
export function PatientActions({
  patientId,
}: {
  patientId: string;
}): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  return (
    <Row wraps={isNarrow} align="stretch">
      {ACTIONS.map(({ screen, labelKey, Icon }) => (
        <Touchable
          key={screen}
          onPress={() => navigation.navigate(screen, { patientId })}
          style={[styles.action, { backgroundColor: theme.tints.accent }]}>
          <Icon size={20} color={theme.text.accent} />
          <Text variant="label" color="accent" align="center">
            {t(labelKey)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

export function EditPatientButton({
  patientId,
}: {
  patientId: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    usePermission('records:write') && (
      <IconButton
        icon={Pencil}
        label={t('patients.edit')}
        onPress={() => navigation.navigate('PatientForm', { patientId })}
      />
    )
  );
}

const styles = StyleSheet.create({
  action: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md,
  },
});
