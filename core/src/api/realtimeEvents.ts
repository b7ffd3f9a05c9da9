import type { Alert } from '../notifications/schemas.ts';

/** Socket.IO events. They carry only ids; the client refetches over REST. */
export interface ServerEventPayloads {
  'case:updated': { caseId: string };
  /** The socket has left the case's room, because its user may no longer read the case. */
  'case:left': { caseId: string };
  /** Precedes the closing of a socket that is past the rate limit. */
  'socket:rateLimited': { retryAfterSeconds: number };
  'message:new': { caseId: string; messageId: string };
  /** The user has read the case's messages on some device. */
  'messages:read': { caseId: string };
  'criticalResult:updated': { caseId: string };
  'appointment:updated': { appointmentId: string };
  /** Without an id: a location's radiologists may not see the patient. */
  'patient:updated': Record<string, never>;
  'visit:updated': { visitId: string };
  'doctor:updated': { doctorId: string };
  'invoice:updated': { invoiceId: string };
  'shareLink:updated': { caseId: string };
  'insight:updated': { caseId: string };
  'measurements:updated': { caseId: string };
  'studyReview:updated': { studyReviewId: string };
  /** For admins: a location's receiver, API keys or gateway state changed. */
  'reception:updated': Record<string, never>;
  /** Reaches every socket of the recipient, in any tenant, also a locked session's. */
  'notification:new': Alert & { isSilenced: boolean };
  /** Some of the user's notifications became read. */
  'notification:read': Record<string, never>;
  /** The user's memberships, invitations or profile changed. */
  'account:updated': Record<string, never>;
  /** The tenant's settings, locations, members or invitations changed. */
  'tenant:updated': Record<string, never>;
}

export type ServerEventName = keyof ServerEventPayloads;

export type ServerEvents = {
  [Name in ServerEventName]: (payload: ServerEventPayloads[Name]) => void;
};

export interface ClientEvents {
  join: (caseId: string, acknowledge?: (isJoined: boolean) => void) => void;
  leave: (caseId: string) => void;
}
