import { parsePersonNames } from '@sagitta/core/dicom/personNames.ts';
import type { CaseNotification } from '@sagitta/core/notifications/schemas.ts';
import { formatInitials } from '@sagitta/core/patients/names.ts';
import {
  formatPatientReference,
  formatStudyName,
  joinLabels,
} from '../../utils/caseLabels.ts';

export function formatAlertSubject(notification: CaseNotification): string {
  const { patient, modality, bodyPart, filePatientName } = notification;
  const [name] = parsePersonNames(filePatientName ?? '');
  return patient && modality && bodyPart
    ? joinLabels(
        formatStudyName({ modality, bodyPart }),
        formatPatientReference(patient),
      )
    : joinLabels(
        name &&
          formatInitials({
            firstName: name.givenName,
            lastName: name.familyName,
          }),
        notification.locationName,
      );
}
