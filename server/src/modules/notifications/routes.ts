import { definePublicRoute, defineRoute, type Route } from '../../http/route.js';
import { itemLinkSchema, renderOpenItemPage } from './links.js';
import { getPreferences, updatePreferences } from './preferences.js';
import { findQuietHours, setQuietHours } from './quietHours.js';
import {
  deviceSchema,
  markReadSchema,
  notificationPageSchema,
  notificationQuerySchema,
  preferencesSchema,
  quietHoursSettingSchema,
  updatePreferencesSchema,
} from './schemas.js';
import { listNotifications, markNotificationsRead } from './service.js';

export const notificationRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/notifications',
    summary: "List the caller's Inbox, newest first",
    query: notificationQuerySchema,
    reply: notificationPageSchema,
    handle: ({ context, caller, query }) => listNotifications(context, caller.userId, query),
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/read',
    summary: 'Mark notifications as read',
    body: markReadSchema,
    handle: ({ context, caller, body }) => markNotificationsRead(context, caller, body),
  }),
  defineRoute({
    method: 'get',
    path: '/me/notification-preferences',
    summary: 'Get, for each kind, whether the caller receives push and e-mail',
    reply: preferencesSchema,
    handle: ({ context, caller }) => getPreferences(context, caller.userId),
  }),
  defineRoute({
    method: 'patch',
    path: '/me/notification-preferences',
    summary: 'Turn push and e-mail on or off for the given kinds',
    body: updatePreferencesSchema,
    reply: preferencesSchema,
    handle: ({ context, caller, body }) => updatePreferences(context, caller, body),
  }),
  defineRoute({
    method: 'get',
    path: '/me/quiet-hours',
    summary: "Get the caller's quiet hours",
    reply: quietHoursSettingSchema,
    handle: ({ context, caller }) => ({ quietHours: findQuietHours(context, caller.userId) }),
  }),
  defineRoute({
    method: 'put',
    path: '/me/quiet-hours',
    summary: 'Set the daily period without push and e-mail, or turn it off with null',
    body: quietHoursSettingSchema,
    handle: ({ context, caller, body }) => setQuietHours(context, caller, body.quietHours),
  }),
  defineRoute({
    method: 'put',
    path: '/me/device',
    summary: "Register the caller's phone for pushes until its session ends",
    body: deviceSchema,
    handle: ({ context, caller, body }) =>
      context.pushGateway.register(body.token, caller.sessionId!),
  }),
  definePublicRoute({
    method: 'get',
    path: '/open/projects/:projectId/:collection/:id',
    summary: 'Show the page that opens a post, task or file in the app',
    params: itemLinkSchema,
    replyType: 'text/html',
    handle({ context, params, response }) {
      response.send(renderOpenItemPage(context.config, params));
    },
  }),
];
