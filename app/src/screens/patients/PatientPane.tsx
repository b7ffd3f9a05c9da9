import { formatPatientName } from '@sagitta/core/patients/names.ts';
import User from 'lucide-react-native/icons/user';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton.tsx';
import { IconTile } from '../../components/IconTile.tsx';
import { Column, Row } from '../../components/Layout.tsx';
import { getVisibleData } from '../../components/states/QueryContent.tsx';
import { Text } from '../../components/Text.tsx';
import { useTheme } from '../../constants/theme.ts';
import { spacing } from '../../constants/tokens.ts';
import { usePatientQuery } from '../../services/patientService.ts';
import { EditPatientButton } from './PatientActions.tsx';
import { PatientOverview } from './PatientOverview.tsx';

interface PatientPaneProps {
  patientId: string;
  onClose: () => void;
}

/** The overview beside the table, on a wide desktop. */
export function PatientPane({
  patientId,
  onClose,
}: PatientPaneProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const patientQuery = usePatientQuery(patientId);
  const patient = getVisibleData(patientQuery);
  return (
    <SafeAreaView
      role="complementary"
      aria-label={t('patients.overview')}
      edges={['top', 'right', 'bottom']}
      style={[
        styles.pane,
        { backgroundColor: theme.groupedCanvas, borderColor: theme.border },
      ]}>
      <Row style={styles.header}>
        <IconTile icon={User} size={32} />
        <Column grows>
          <Text
            role="heading"
            aria-level={2}
            variant="heading"
            numberOfLines={2}>
            {patient ? formatPatientName(patient) : t('patients.overview')}
          </Text>
        </Column>
        {patient && <EditPatientButton patientId={patientId} />}
        <IconButton
          isPlain
          icon={X}
          label={t('common.close')}
          onPress={onClose}
        />
      </Row>
      <PatientOverview patientId={patientId} patientQuery={patientQuery} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  pane: { width: 580, borderLeftWidth: 1 },
  header: { minHeight: 68, paddingLeft: spacing.xl, paddingRight: spacing.md },
});
