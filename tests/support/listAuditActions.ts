export async function listAuditActions(server, entityId) {
  const events = await server.ownerDb
    .selectFrom('auditEvents')
    .select('action')
    .where('entityId', '=', entityId)
    .execute();
  return events.map(({ action }) => action);
}
