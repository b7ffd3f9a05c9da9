import { useNavigation } from '@react-navigation/native';
import {
  APPOINTMENT_STATUSES,
  type DaySummary,
} from '@sagitta/core/appointments/schemas.ts';
import { formatPatientTitle } from '@sagitta/core/patients/names.ts';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCardStyle } from '../../components/Card.tsx';
import { Chip } from '../../components/Chip.tsx';
import { IconTile } from '../../components/IconTile.tsx';
import { Column, Row } from '../../components/Layout.tsx';
import { APPOINTMENT_STATUS_TONES } from '../../components/records/AppointmentStatusChip.tsx';
import { Section } from '../../components/Section.tsx';
import { QueryContent } from '../../components/states/QueryContent.tsx';
import { CardSkeletons } from '../../components/states/Skeleton.tsx';
import { Text } from '../../components/Text.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { useTheme } from '../../constants/theme.ts';
import { spacing } from '../../constants/tokens.ts';
import { useTodaySummariesQuery } from '../../services/appointmentService.ts';
import { usePermission } from '../../store/memberContext.ts';
import { joinLabels } from '../../utils/caseLabels.ts';
import {
  describeForeignZone,
  formatUnambiguousTime,
} from '../../utils/zoneLabels.ts';

/** The Dashboard's section. A radiologist has no day view, and so no section. */
export function TodayAppointments(): ReactNode {
  return usePermission('records:write') && <TodaySummaries />;
}

function TodaySummaries(): ReactNode {
  const { t } = useTranslation();
  const summariesQuery = useTodaySummariesQuery();
  return (
    <Section title={t('appointments.todayTitle')}>
      <QueryContent
        query={summariesQuery}
        skeleton={<CardSkeletons count={1} minHeight={120} />}>
        {({ items }) => (
          <Row wraps align="stretch">
            {items.map((summary) => (
              <SummaryCard key={summary.locationId} summary={summary} />
            ))}
          </Row>
        )}
      </QueryContent>
    </Section>
  );
}

function SummaryCard({ summary }: { summary: DaySummary }): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigation = useNavigation();
  const cardStyle = useCardStyle();
  const { locationId, locationTimezone, counts } = summary;
  const count = (counts.booked ?? 0) + (counts.arrived ?? 0);
  const statuses = APPOINTMENT_STATUSES.filter((status) => counts[status]);
  return (
    <Touchable
      style={[cardStyle, styles.card]}
      onPress={() =>
        navigation.navigate('Sections', {
          screen: 'Appointments',
          params: { locationId },
        })
      }>
      <Row gap="md">
        <IconTile icon={CalendarDays} size={40} />
        <Column grows>
          <Text variant="rowTitle">{summary.locationName}</Text>
          <Text variant="caption" color="secondary">
            {joinLabels(
              t('appointments.count', { count }),
              describeForeignZone(locationTimezone),
            )}
          </Text>
        </Column>
        <ChevronRight size={20} color={theme.text.muted} />
      </Row>
      {statuses.length > 0 && (
        <Row wraps gap="xs">
          {statuses.map((status) => (
            <Chip
              key={status}
              tone={APPOINTMENT_STATUS_TONES[status]}
              label={`${t(`appointmentStatus.${status}`)}: ${counts[status]}`}
            />
          ))}
        </Row>
      )}
      {summary.nextAppointments.map(({ id, start, patient, doctorName }) => (
        <Text key={id} variant="caption" color="secondary" numberOfLines={1}>
          <Text variant="label" color="accent">
            {formatUnambiguousTime(start, locationTimezone)}
          </Text>
          <Text variant="label">{`  ${formatPatientTitle(patient)}`}</Text>
          {` · ${doctorName}`}
        </Text>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 320,
    gap: spacing.sm,
    padding: 14,
  },
});
