import { z } from 'zod';
import { timestampSchema } from '../../http/fields.js';
import { definePublicRoute, defineRoute, type Route } from '../../http/route.js';
import { CALENDAR_TYPE } from './icalendar.js';
import {
  createCalendarLink,
  getCalendarLinkStatus,
  revokeCalendarLink,
  writeUserCalendar,
} from './service.js';

export const calendarRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/me/calendar-link',
    summary: "Get when the caller's calendar link was created, or null without one",
    reply: z.object({ createdAt: timestampSchema.nullable() }),
    handle: ({ context, caller }) => getCalendarLinkStatus(context, caller.userId),
  }),
  defineRoute({
    method: 'post',
    path: '/me/calendar-link',
    summary: "Create a private iCalendar feed of the caller's dated tasks, and end the earlier one",
    status: 201,
    reply: z.object({ url: z.string() }),
    handle: ({ context, caller }) => createCalendarLink(context, caller),
  }),
  defineRoute({
    method: 'delete',
    path: '/me/calendar-link',
    summary: "End the caller's calendar link",
    handle: ({ context, caller }) => revokeCalendarLink(context, caller),
  }),
  definePublicRoute({
    method: 'get',
    path: '/calendar/:token/kingpost.ics',
    summary: 'Get the iCalendar feed of a calendar link',
    params: z.object({ token: z.string() }),
    replyType: CALENDAR_TYPE,
    handle({ context, params, response }) {
      response.type(CALENDAR_TYPE).send(writeUserCalendar(context, params.token));
    },
  }),
];
