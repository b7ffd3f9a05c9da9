import type { CaseContact } from '@sagitta/core/criticalResults/schemas.ts';
import { formatPatientName } from '@sagitta/core/patients/names.ts';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { Column, Row } from '../../components/Layout.tsx';
import { formatPatientCaption } from '../../components/patients/patientLabels.ts';
import { Text } from '../../components/Text.tsx';
import { radii, spacing } from '../../constants/tokens.ts';
import { formatStudyName, joinLabels } from '../../utils/caseLabels.ts';
import { dialPhoneNumber } from '../../utils/dialPhoneNumber.ts';
import { useLocation } from '../../utils/useLocation.ts';
import { useFormattedPhone } from '../secondaryChunk.ts';

interface CaseContactProps {
  caseContact: CaseContact;
}

export function CaseIdentity({ caseContact }: CaseContactProps): ReactNode {
  return (
    <Column>
      <Text selectable variant="bodyStrong">
        {formatPatientName(caseContact.patient)}
      </Text>
      <Text selectable>{formatPatientCaption(caseContact.patient)}</Text>
      <Text variant="caption" color="secondary">
        {joinLabels(formatStudyName(caseContact), caseContact.locationName)}
      </Text>
    </Column>
  );
}

/** The referrer's and the centre's numbers. */
export function CaseContacts({ caseContact }: CaseContactProps): ReactNode {
  const { t } = useTranslation();
  const { referrerName, referrerPhone, locationId, locationName } = caseContact;
  const location = useLocation(locationId);
  return (
    <Card style={styles.card}>
      <ContactRow
        label={joinLabels(t('criticalResults.referrer'), referrerName)}
        callLabel={t('case.callReferrer')}
        phone={referrerPhone}
      />
      <ContactRow
        label={joinLabels(t('criticalResults.centre'), locationName)}
        callLabel={t('criticalResults.callCentre')}
        phone={location?.afterHoursPhone}
      />
    </Card>
  );
}

function ContactRow({
  label,
  callLabel,
  phone,
}: {
  label: string;
  callLabel: string;
  phone: string | null | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const formattedPhone = useFormattedPhone(phone ?? null);
  return (
    <Row>
      <Column grows>
        <Text variant="caption" color="secondary">
          {label}
        </Text>
        {phone ? (
          <Text selectable variant="bodyStrong">
            {formattedPhone}
          </Text>
        ) : (
          <Text color="muted">
            {t(phone === null ? 'criticalResults.noNumber' : 'common.loading')}
          </Text>
        )}
      </Column>
      {typeof phone === 'string' && (
        <IconButton
          icon={Phone}
          label={callLabel}
          onPress={() => dialPhoneNumber(phone)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.md },
});
