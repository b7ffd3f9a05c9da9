import { z } from 'zod';
import { defineRoute } from '../api/defineRoute.ts';
import { idSchema } from '../api/fields.ts';
import { createPageSchema, pageRequestShape } from '../api/pagination.ts';
import { notificationSchema, unreadAlertSchema } from './schemas.ts';

export const notificationRoutes = {
  listNotifications: defineRoute({
    method: 'GET',
    path: '/notifications',
    summary: "List the caller's notifications, newest first",
    access: 'cases:read',
    query: z.object(pageRequestShape),
    response: createPageSchema(notificationSchema),
  }),
  listOwnAlerts: defineRoute({
    method: 'GET',
    path: '/me/alerts',
    summary:
      "List the caller's unread notifications in every tenant, without patient data",
    access: 'session',
    allowsLockedSession: true,
    response: createPageSchema(unreadAlertSchema),
  }),
  markNotificationsRead: defineRoute({
    method: 'POST',
    path: '/notifications/read',
    summary: "Mark one of the caller's notifications as read, or all of them",
    access: 'cases:read',
    body: z.object({ id: idSchema.optional() }),
  }),
};
