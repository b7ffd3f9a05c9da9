import { StackActions, type NavigationAction } from '@react-navigation/native';
import type { RecordEntry } from '@sagitta/core/patients/recordEntries.ts';
import i18next from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import {
  CaseStatusChip,
  PriorityChip,
} from '../../components/cases/CaseChips.tsx';
import { Chip } from '../../components/Chip.tsx';
import { AppointmentStatusChip } from '../../components/records/AppointmentStatusChip.tsx';
import { InvoiceStatusChip } from '../../components/records/InvoiceStatusChip.tsx';
import type { StackParamList } from '../../navigation/types.ts';
import { formatStudyName } from '../../utils/caseLabels.ts';
import { formatMoney } from '../../utils/moneyFormats.ts';

export interface EntryDescription {
  icon: LucideIcon;
  title: string;
  caption: string;
  chips?: ReactNode;
  openAction: NavigationAction;
}

export function buildPushAction<Name extends keyof StackParamList>(
  name: Name,
  params: StackParamList[Name],
): NavigationAction {
  return StackActions.push(name, params);
}

/** How the timeline and search show a record, and the screen that opens it. */
export function describeEntry(entry: RecordEntry): EntryDescription {
  switch (entry.kind) {
    case 'visit':
      return {
        icon: Stethoscope,
        title: entry.reason,
        caption: entry.doctorName,
        openAction: buildPushAction('Visit', { visitId: entry.id }),
      };
    case 'appointment':
      return {
        icon: CalendarDays,
        title: entry.doctorName,
        caption: '',
        chips: <AppointmentStatusChip status={entry.status} />,
        openAction: buildPushAction('Appointment', { appointmentId: entry.id }),
      };
    case 'case':
      return {
        icon: ScanLine,
        title: formatStudyName(entry),
        caption: entry.accessionNumber,
        chips: (
          <>
            {entry.priority !== 'routine' && (
              <PriorityChip priority={entry.priority} />
            )}
            <CaseStatusChip
              caseState={{ ...entry, hasImages: entry.seriesId !== null }}
            />
          </>
        ),
        openAction: buildPushAction('Case', { caseId: entry.id }),
      };
    case 'report':
      return {
        icon: FileText,
        title: formatStudyName(entry),
        caption: entry.signerName,
        chips: entry.isEnteredInError ? (
          <Chip label={i18next.t('caseStatus.enteredInError')} tone="error" />
        ) : (
          <Chip
            label={i18next.t(`timeline.reportStatus.${entry.status}`)}
            tone={entry.status === 'preliminary' ? 'warning' : 'success'}
          />
        ),
        openAction: buildPushAction('Report', { caseId: entry.caseId }),
      };
    case 'invoice':
      return {
        icon: ReceiptText,
        title: formatMoney(entry.total, entry.currency),
        caption: entry.number ?? '',
        chips: <InvoiceStatusChip status={entry.status} />,
        openAction: buildPushAction('Invoice', { invoiceId: entry.id }),
      };
  }
}
