import type { AuditEvent } from '@sagitta/core/audit/schemas.ts';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card.tsx';
import { Chip } from '../../../components/Chip.tsx';
import { Row } from '../../../components/Layout.tsx';
import { formatPatientLabel } from '../../../components/patients/patientLabels.ts';
import { Text } from '../../../components/Text.tsx';
import { radii, spacing } from '../../../constants/tokens.ts';
import { joinLabels } from '../../../utils/caseLabels.ts';
import { formatDate } from '../../../utils/dateFormats.ts';
import {
  formatAction,
  formatEventDetails,
  formatEventTime,
  formatEventUser,
} from './auditLabels.ts';

export function AuditActionText({
  action,
}: Pick<AuditEvent, 'action'>): ReactNode {
  const isRefusal = /_(refused|failed)$/.test(action);
  return (
    <Text variant="cellStrong" color={isRefusal ? 'error' : 'primary'}>
      {formatAction(action)}
    </Text>
  );
}

export function AuditEventRow({ event }: { event: AuditEvent }): ReactNode {
  const { patient } = event;
  const details = formatEventDetails(event);
  return (
    <Card style={styles.card}>
      <AuditActionText action={event.action} />
      <Text variant="caption" color="secondary">
        {joinLabels(
          formatEventUser(event),
          formatDate(event.at),
          formatEventTime(event),
        )}
      </Text>
      {details !== '' && <Text variant="caption">{details}</Text>}
      {patient && (
        <Row>
          <Chip icon={User} label={formatPatientLabel(patient)} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
  },
});
