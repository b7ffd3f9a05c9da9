import { CommonActions } from '@react-navigation/native';
import { formatPatientName } from '@sagitta/core/patients/names.ts';
import type { SearchResult } from '@sagitta/core/search/schemas.ts';
import i18next from 'i18next';
import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import User from 'lucide-react-native/icons/user';
import { Chip } from '../../components/Chip.tsx';
import { formatPatientCaption } from '../../components/patients/patientLabels.ts';
import { joinLabels } from '../../utils/caseLabels.ts';
import { formatDateTime } from '../../utils/dateFormats.ts';
import {
  buildPushAction,
  describeEntry,
  type EntryDescription,
} from '../patients/describeEntry.tsx';

/** A doctor opens as a form for a member who manages doctors, and as a day of appointments for others. */
export function describeResult(
  result: SearchResult,
  canManageDoctors: boolean,
): EntryDescription {
  if (result.kind === 'patient') {
    return {
      icon: User,
      title: formatPatientName(result),
      caption: formatPatientCaption(result),
      openAction: buildPushAction('Patient', { patientId: result.id }),
    };
  }
  if (result.kind === 'doctor') {
    const params = { doctorId: result.id };
    return {
      icon: BriefcaseMedical,
      title: result.name,
      caption: result.specialty,
      chips: result.isArchived && <Chip label={i18next.t('search.archived')} />,
      openAction: canManageDoctors
        ? buildPushAction('DoctorForm', params)
        : CommonActions.navigate(
            'Sections',
            { screen: 'Appointments', params },
            { pop: true },
          ),
    };
  }
  const description = describeEntry(result);
  return {
    ...description,
    caption: joinLabels(
      formatPatientName(result.patient),
      description.caption,
      formatDateTime(result.at, result.locationTimezone),
    ),
  };
}
