/** Names of the Socket.IO rooms. Those that concern a tenant start with its id. */
export const rooms = {
  forSession: (sessionId: string): string => `session:${sessionId}`,
  forAccount: (userId: string): string => `account:${userId}`,
  forTenant: (tenantId: string): string => `${tenantId}:members`,
  forUser: (tenantId: string, userId: string): string =>
    `${tenantId}:user:${userId}`,
  forAdmins: (tenantId: string): string => `${tenantId}:admins`,
  forLocation: (tenantId: string, locationId: string): string =>
    `${tenantId}:location:${locationId}`,
  forCase: (tenantId: string, caseId: string): string =>
    `${tenantId}:case:${caseId}`,
};

/** Returns the case id in the name of a case room, and undefined for any other room. */
export function parseCaseRoom(roomName: string): string | undefined {
  return roomName.split(':case:')[1];
}
