import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Permission } from '@sagitta/core/tenants/permissions.ts';
import type { ComponentType } from 'react';

// Params appear in the URL, so they hold ids and never patient data.

/** The destinations of the tab bar and the side rail. */
export type SectionParamList = {
  Dashboard: undefined;
  Worklist: undefined;
  Notifications: undefined;
  SharedCases: undefined;
  Patients: { patientId?: string } | undefined;
  Appointments:
    | {
        date?: string;
        locationId?: string;
        doctorId?: string;
        appointmentId?: string;
      }
    | undefined;
  Visits: undefined;
  Billing: undefined;
  Admin: undefined;
  Settings: undefined;
  More: undefined;
};

export type SectionName = keyof SectionParamList;

/** The screens that open over a section. */
export type StackParamList = {
  Sections: NavigatorScreenParams<SectionParamList>;

  // Reading
  Case: { caseId: string };
  Report: { caseId: string };
  Chat: { caseId: string };
  Templates: undefined;
  TemplateForm: { templateId?: string } | undefined;

  // Images
  Viewer: { caseId: string; seriesId?: string };
  ViewerWindow: undefined;

  // Sharing
  Share: { caseId: string };
  ActiveLinks: undefined;

  // Uploads
  Upload: { caseId?: string; patientId?: string } | undefined;
  UploadQueue: { caseId?: string } | undefined;

  // Scanners
  Reception: undefined;
  LocationReception: { locationId: string };
  StudyReviews: undefined;
  StudyReview: { studyReviewId: string };

  // Patients and visits
  Patient: { patientId: string };
  PatientForm: { patientId?: string; locationId?: string } | undefined;
  Search: undefined;
  Visit: { visitId: string };
  VisitForm:
    | { visitId?: string; patientId?: string; appointmentId?: string }
    | undefined;
  OrderForm: { visitId?: string; caseId?: string };

  // Appointments, doctors and billing
  Appointment: { appointmentId: string };
  AppointmentForm:
    | {
        appointmentId?: string;
        patientId?: string;
        locationId?: string;
        doctorId?: string;
        start?: string;
        durationMin?: string;
      }
    | undefined;
  Doctors: undefined;
  DoctorForm: { doctorId?: string; locationId?: string } | undefined;
  Invoice: { invoiceId: string };
  InvoiceForm: { invoiceId?: string; visitId?: string };

  // Administration
  Team: undefined;
  Readers: undefined;
  Member: { membershipId: string };
  InvitationForm: undefined;
  Locations: undefined;
  LocationForm: { locationId?: string } | undefined;
  TenantSettings: undefined;
  AuditLog: undefined;
  Tenants: undefined;
  NewTenant: undefined;

  // Account
  Profile: undefined;
  ChangePassword: undefined;
  Devices: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;

export interface ScreenDefinition {
  name: SectionName | Exclude<keyof StackParamList, 'Sections'>;
  /** The URL below /app, such as `cases/:caseId`. */
  path: string;
  component: ComponentType<never>;
  /** Without it, the screen shows a permission message and its section is hidden. */
  permission?: Permission;
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's extension point.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
    interface RootParamList extends StackParamList {}
  }
}
