/** The sorted names of those with an unread notification. It reads the table, because the API hides a lost case's. */
export async function listUnreadRecipients(server, caseId, kind) {
  const rows = await server.ownerDb
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'notifications.userId')
    .select('displayName')
    .where((eb) => eb.and({ caseId, kind, read: false }))
    .orderBy('displayName')
    .execute();
  return rows.map((row) => row.displayName);
}
