import type { AuditEvent } from '@sagitta/core/audit/schemas.ts';
import { formatPatientTitle } from '@sagitta/core/patients/names.ts';
import { useTranslation } from 'react-i18next';
import type { TableDefinition } from '../../../components/lists/Table.tsx';
import { Text } from '../../../components/Text.tsx';
import { formatDate } from '../../../utils/dateFormats.ts';
import { CaptionedCell } from '../../../components/lists/CaptionedCell.tsx';
import { AuditActionText } from './AuditEventRow.tsx';
import {
  formatEventDetails,
  formatEventTime,
  formatEventUser,
} from './auditLabels.ts';

export function useAuditTable(): TableDefinition<AuditEvent> {
  const { t } = useTranslation();
  return {
    columns: [
      {
        title: t('audit.time'),
        width: 110,
        renderCell: (event) => (
          <CaptionedCell
            title={formatEventTime(event)}
            caption={formatDate(event.at)}
          />
        ),
      },
      {
        title: t('audit.user'),
        flex: 2,
        renderCell: (event) => (
          <CaptionedCell
            title={formatEventUser(event)}
            caption={event.userEmail}
          />
        ),
      },
      {
        title: t('audit.action'),
        flex: 2.6,
        renderCell: ({ action }) => <AuditActionText action={action} />,
      },
      {
        title: t('caseFields.patient'),
        flex: 2,
        renderCell: ({ patient }) =>
          patient && (
            <CaptionedCell
              title={formatPatientTitle(patient)}
              caption={patient.mrn}
            />
          ),
      },
      {
        title: t('audit.details'),
        flex: 3,
        renderCell: (event) => (
          <Text variant="caption" selectable>
            {formatEventDetails(event)}
          </Text>
        ),
      },
    ],
  };
}
