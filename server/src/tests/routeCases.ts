import { randomUUID } from 'node:crypto';

const EVERYONE = ['pro', 'team', 'client'];
const STAFF = ['pro', 'team'];
const PRO = ['pro'];
const NOBODY = [];

const createEmptyCases = (routes, permitted, fields = {}) =>
  routes.map(route => ({ route, permitted, ...fields }));

/** A Pro may act on any item, and the other roles on their own. */
const createOwnershipCases = (route, item, fields = {}) => [
  { route, item, relation: 'own', permitted: EVERYONE, ...fields },
  { route, item, permitted: PRO, ...fields },
];

const createVisibilityCases = (route, item) => [
  { route, item, relation: 'own', body: { visibility: 'team' }, permitted: STAFF },
  { route, item, body: { visibility: 'team' }, permitted: PRO },
];

const createEditTextCases = (route, item) => [
  { route, item, relation: 'own', body: { text: 'Edited' }, permitted: EVERYONE },
  { route, item, body: { text: 'Edited' }, permitted: NOBODY },
];

const toTarget = ({ target }) => ({ targetProjectId: target.id });
const chooseFirstOption = ({ item }) => ({ optionId: item.options[0].id });

/**
 * The permissions table, as requests. `item` is what the path's id names (the project by default),
 * and `relation` is how the caller relates to it (another member's by default). A role that is not
 * `permitted` gets 403. `body` and `fields` (multipart) can be functions of the fixture.
 */
export const projectCases = [
  ...createEmptyCases(
    [
      '',
      '/members',
      '/contacts',
      '/posts',
      '/tasks',
      '/comments',
      '/media',
      '/activities',
      '/trash',
      '/reports/task-list',
      '/reports/punch-list',
      '/reports/selections',
      '/reports/change-orders',
    ].map(path => `GET /projects/{id}${path}`),
    EVERYONE,
  ),
  { route: 'POST /projects/{id}/read', permitted: EVERYONE },
  {
    route: 'POST /projects/{id}/thread-reads',
    item: 'post',
    body: ({ item }) => ({ threadId: item.id, readAt: item.createdAt }),
    permitted: EVERYONE,
  },
  {
    route: 'POST /projects/{id}/dismissals',
    item: 'post',
    body: ({ item }) => ({ threadId: item.id, createdUntil: item.createdAt }),
    permitted: PRO,
  },
  {
    route: 'POST /projects/{id}/posts',
    body: ({ labelIds }) => ({ text: 'Hi', kind: 'weekly_update', ...labelIds }),
    permitted: PRO,
  },
  ...createEmptyCases(['GET /media/{id}/content', 'POST /media/{id}/share'], EVERYONE, {
    item: 'file',
  }),
  { route: 'GET /media/{id}/thumbnail', item: 'photo', permitted: EVERYONE },
  { route: 'GET /media/{id}/versions', item: 'file', permitted: STAFF },
  ...createEmptyCases(
    ['GET /media/{id}/sheets', 'GET /media/{id}/sheets/{sheetId}/image'],
    EVERYONE,
    { item: 'plan' },
  ),
  { route: 'GET /media/{id}/sheets/{sheetId}/comparison', item: 'revisedPlan', permitted: STAFF },
  {
    route: 'PATCH /media/{id}/sheets/{sheetId}',
    item: 'plan',
    body: { number: 'A-1' },
    permitted: PRO,
  },
  { route: 'GET /tasks/{id}/next-reminder', item: 'task', permitted: EVERYONE },

  // Post, comment, upload, create a task
  {
    route: 'POST /projects/{id}/posts',
    body: ({ labelIds }) => ({ text: 'Hi', ...labelIds }),
    permitted: EVERYONE,
  },
  {
    route: 'POST /projects/{id}/posts',
    body: ({ labelIds }) => ({ text: 'Hi', visibility: 'team', ...labelIds }),
    permitted: STAFF,
  },
  { route: 'POST /projects/{id}/tasks', body: { title: 'Sweep' }, permitted: EVERYONE },
  {
    route: 'POST /projects/{id}/tasks/batch',
    body: { creations: [{ title: 'Sweep', visibility: 'team' }] },
    permitted: STAFF,
  },
  {
    route: 'POST /projects/{id}/tasks',
    body: { title: 'Sweep', visibility: 'team' },
    permitted: STAFF,
  },
  {
    route: 'POST /projects/{id}/comments',
    item: 'post',
    body: ({ item }) => ({ parentType: 'post', parentId: item.id, text: 'Hi' }),
    permitted: EVERYONE,
  },
  {
    route: 'POST /media',
    fields: ({ project }) => ({ projectId: project.id }),
    permitted: EVERYONE,
  },
  {
    route: 'POST /media',
    fields: ({ project }) => ({ projectId: project.id, visibility: 'team' }),
    permitted: STAFF,
  },

  // Edit
  ...createEditTextCases('PATCH /posts/{id}', 'post'),
  ...createEditTextCases('PATCH /comments/{id}', 'comment'),
  {
    route: 'PATCH /tasks/{id}',
    item: 'task',
    relation: 'own',
    body: { title: 'Edited' },
    permitted: EVERYONE,
  },
  {
    route: 'PATCH /tasks/{id}',
    item: 'task',
    relation: 'assigned',
    body: { title: 'Edited' },
    permitted: STAFF,
  },

  // Assign a task
  {
    route: 'POST /projects/{id}/tasks',
    body: ({ other }) => ({ title: 'Sweep', assigneeId: other.id }),
    permitted: STAFF,
  },
  {
    route: 'PATCH /tasks/{id}',
    item: 'task',
    relation: 'own',
    body: ({ other }) => ({ assigneeId: other.id }),
    permitted: STAFF,
  },

  // Set visibility
  ...createVisibilityCases('PATCH /posts/{id}', 'post'),
  ...createVisibilityCases('PATCH /tasks/{id}', 'task'),
  ...createVisibilityCases('PATCH /media/{id}', 'file'),

  // Change a task's status; approve and reopen a selection
  {
    route: 'PATCH /tasks/{id}',
    item: 'task',
    relation: 'assigned',
    body: { status: 'done' },
    permitted: EVERYONE,
  },
  {
    route: 'PATCH /tasks/{id}',
    item: 'task',
    relation: 'own',
    body: { status: 'done' },
    permitted: STAFF,
  },
  { route: 'PATCH /tasks/{id}', item: 'task', body: { status: 'done' }, permitted: STAFF },
  {
    route: 'POST /tasks/{id}/decisions',
    item: 'selection',
    relation: 'assigned',
    body: chooseFirstOption,
    permitted: EVERYONE,
  },
  {
    route: 'POST /tasks/{id}/decisions',
    item: 'selection',
    body: chooseFirstOption,
    permitted: PRO,
  },
  {
    route: 'PATCH /tasks/{id}',
    item: 'approvedSelection',
    relation: 'assigned',
    body: { status: 'open' },
    permitted: STAFF,
  },

  // Delete, restore, rename, add a version, copy, move
  ...createOwnershipCases('DELETE /posts/{id}', 'post'),
  ...createOwnershipCases('DELETE /tasks/{id}', 'task'),
  ...createOwnershipCases('DELETE /comments/{id}', 'comment'),
  ...createOwnershipCases('DELETE /media/{id}', 'file'),
  ...createOwnershipCases('POST /posts/{id}/restore', 'post', { isDeleted: true }),
  ...createOwnershipCases('POST /tasks/{id}/restore', 'task', { isDeleted: true }),
  ...createOwnershipCases('POST /media/{id}/restore', 'file', { isDeleted: true }),
  ...createOwnershipCases('GET /media/{id}/deleted-thumbnail', 'photo'),
  ...createOwnershipCases('PATCH /media/{id}', 'file', { body: { fileName: 'plan-v2' } }),
  ...createOwnershipCases('POST /media/{id}/versions', 'file', { fields: {} }),
  ...['copy', 'move'].flatMap(action => [
    ...createOwnershipCases(`POST /media/{id}/${action}`, 'file', {
      body: toTarget,
      targetRole: 'pro',
    }),
    {
      route: `POST /media/{id}/${action}`,
      item: 'file',
      relation: 'own',
      body: toTarget,
      targetRole: 'client',
      permitted: EVERYONE,
    },
    {
      route: `POST /media/{id}/${action}`,
      item: 'file',
      body: toTarget,
      targetRole: 'team',
      permitted: NOBODY,
    },
  ]),

  // Settings, rooms, categories, archive, invites, roles, members, export
  { route: 'PATCH /projects/{id}', body: { name: 'Renamed' }, permitted: PRO },
  { route: 'PATCH /projects/{id}', body: { archived: true }, permitted: PRO },
  { route: 'POST /projects/{id}/labels', body: { kind: 'room', name: 'Attic' }, permitted: PRO },
  { route: 'PATCH /projects/{id}/labels/{labelId}', body: { name: 'Galley' }, permitted: PRO },
  {
    route: 'POST /projects/{id}/invites',
    body: () => ({ email: `${randomUUID()}@example.com`, role: 'team' }),
    permitted: PRO,
  },
  { route: 'POST /projects/{id}/contacts', body: { name: 'Sam Okafor' }, permitted: PRO },
  { route: 'PATCH /contacts/{id}', item: 'contact', body: { trade: 'Tile' }, permitted: PRO },
  { route: 'DELETE /contacts/{id}', item: 'contact', permitted: PRO },
  {
    route: 'PATCH /media/{id}',
    item: 'file',
    relation: 'own',
    body: { isSharedWithTrades: true },
    permitted: PRO,
  },
  ...createEmptyCases(['POST /contacts/{id}/link', 'DELETE /contacts/{id}/link'], PRO, {
    item: 'contact',
  }),
  {
    route: 'POST /tasks/{id}/confirmations',
    item: 'datedTask',
    relation: 'assigned',
    body: { answer: 'confirmed' },
    permitted: EVERYONE,
  },
  {
    route: 'POST /tasks/{id}/confirmations',
    item: 'datedTask',
    body: { answer: 'confirmed' },
    permitted: NOBODY,
  },
  {
    route: 'POST /tasks/{id}/reviews',
    item: 'fixedPunchItem',
    body: { result: 'accepted' },
    permitted: PRO,
  },
  { route: 'PATCH /projects/{id}/members/{userId}', body: { role: 'client' }, permitted: PRO },
  ...createEmptyCases(
    [
      'DELETE /projects/{id}/labels/{labelId}',
      'GET /projects/{id}/labels/{labelId}/usage',
      'DELETE /projects/{id}/members/{userId}',
      'GET /projects/{id}/invites',
      'GET /projects/{id}/invite-suggestions',
      'GET /projects/{id}/contact-suggestions',
      'GET /projects/{id}/export',
    ],
    PRO,
  ),
  ...createEmptyCases(
    ['POST /invites/{id}/resend', 'POST /invites/{id}/share', 'DELETE /invites/{id}'],
    PRO,
    { item: 'invite' },
  ),
];

/** Routes that need an archived or deleted project. `trash/tests/projects.test.ts` checks their roles. */
export const projectDeletionRoutes = ['DELETE /projects/{id}', 'POST /projects/{id}/restore'];

/** Routes that need an access token and concern the caller alone, not a project's content. */
export const personalRoutes = [
  'GET /me',
  'PATCH /me',
  'DELETE /me',
  'POST /me/password',
  'POST /me/confirmation-link',
  'GET /deleted-projects',
  'POST /me/avatar',
  'DELETE /me/avatar',
  'POST /me/company-logo',
  'DELETE /me/company-logo',
  'GET /me/company-logo/{key}',
  'GET /me/passkeys',
  'POST /me/passkeys',
  'POST /me/passkeys/options',
  'DELETE /me/passkeys/{id}',
  'GET /me/sole-pro-projects',
  'GET /me/notification-preferences',
  'PATCH /me/notification-preferences',
  'PUT /me/device',
  'GET /me/quiet-hours',
  'PUT /me/quiet-hours',
  'GET /me/calendar-link',
  'POST /me/calendar-link',
  'DELETE /me/calendar-link',
  'GET /users/{id}/avatar/{key}',
  'GET /notifications',
  'GET /search/documents',
  'POST /notifications/read',
  'GET /projects',
  'POST /projects',
  'GET /project-defaults',
  'GET /time-zones',
  'POST /invites/accept',
  'GET /me/invites',
  'POST /me/invites/{id}/accept',
  'PUT /idempotency-keys/{key}',
];

/** The routes of a job link. `jobLinks/tests/scope.test.ts` checks what each of them reaches. */
export const jobRoutes = [
  'GET /job/{token}',
  'GET /job/{token}/calendar.ics',
  'GET /job/{token}/e-mails',
  'POST /job/{token}/e-mails',
  'GET /job/{token}/logo',
  'GET /job/{token}/files',
  'GET /job/{token}/files/{id}',
  'GET /job/{token}/files/{id}/thumbnail',
  'GET /job/{token}/tasks/{id}/spot',
  'POST /job/{token}/tasks/{id}/confirm',
  'GET /job/{token}/tasks/{id}/decline',
  'POST /job/{token}/tasks/{id}/decline',
  'GET /job/{token}/tasks/{id}/completion',
  'POST /job/{token}/tasks/{id}/completion',
];

/** Routes that need no access token. Those that return user data require a token of their own. */
export const publicRoutes = [
  ...jobRoutes,
  'GET /health',
  'GET /privacy',
  'POST /auth/signup',
  'POST /auth/login',
  'POST /auth/refresh',
  'POST /auth/logout',
  'POST /auth/forgot-password',
  'POST /auth/reset-password',
  'POST /auth/reset-password/check',
  'POST /auth/take-over',
  'POST /auth/verify-email',
  'GET /verify-email/{token}',
  'POST /verify-email/{token}',
  'POST /auth/passkey',
  'POST /auth/passkey/options',
  'POST /invites/preview',
  'GET /invite/{token}',
  'GET /reset-password/{token}',
  'GET /share/{token}',
  'GET /calendar/{token}/kingpost.ics',
  'GET /open/projects/{projectId}/{collection}/{id}',
  'GET /.well-known/apple-app-site-association',
  'GET /.well-known/assetlinks.json',
];
