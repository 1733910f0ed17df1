import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { describe, expect, test } from 'vitest';
import { roles } from '../policy.js';
import { startTestServer } from '../testing/testServer.js';
import { personalRoutes, projectCases, projectDeletionRoutes, publicRoutes } from './routeCases.js';
import { arrangeCase, operations, sendRequest, setUpRoutes } from './routeFixture.js';

function formatCaseName({ route, item, relation = 'of another member', body, targetRole }) {
  const details = [
    item && `${item} ${relation}`,
    typeof body === 'object' && JSON.stringify(body),
    targetRole && `${targetRole} in the target`,
  ];
  return [route, ...details].filter(Boolean).join(', ');
}

const nameCases = cases => cases.map(routeCase => [formatCaseName(routeCase), routeCase]);

test('every route in openapi.json has an authorization case', () => {
  const coveredRoutes = new Set([
    ...projectCases.map(({ route }) => route),
    ...projectDeletionRoutes,
    ...personalRoutes,
    ...publicRoutes,
  ]);
  expect([...coveredRoutes].sort()).toEqual(operations.map(({ route }) => route).sort());
});

test('every route that is not listed as public answers 401 without a token', async () => {
  const { url } = await startTestServer();
  for (const { route, method, path } of operations.filter(
    ({ route }) => !publicRoutes.includes(route),
  )) {
    const response = await supertest(url)[method](path.replace(/\{\w+\}/g, randomUUID()));
    expect(response.status, route).toBe(401);
  }
});

describe.each(nameCases(projectCases))('%s', (_name, routeCase) => {
  test.each(roles)('role %s', async role => {
    const fixture = await setUpRoutes();
    const response = await sendRequest(
      fixture[role],
      await arrangeCase(fixture, routeCase, fixture[role]),
    );
    expect(response.ok ? 'permitted' : response.status).toBe(
      routeCase.permitted.includes(role) ? 'permitted' : 403,
    );
  });

  test('a removed member gets 404', async () => {
    const fixture = await setUpRoutes();
    const request = await arrangeCase(fixture, routeCase, fixture.team);
    await fixture.pro.delete(`${fixture.projectPath}/members/${fixture.team.id}`).expect(204);
    expect((await sendRequest(fixture.team, request)).status).toBe(404);
  });

  test('a user who was never a member gets 404', async () => {
    const fixture = await setUpRoutes();
    const request = await arrangeCase(fixture, routeCase, fixture.team);
    expect((await sendRequest(fixture.nonMember, request)).status).toBe(404);
  });
});

const contentCases = projectCases.filter(
  ({ item, relation }) => item && item !== 'invite' && item !== 'contact' && !relation,
);

test.each(nameCases(contentCases))(
  'to a client, a team-only item is an unknown id: %s',
  async (_name, routeCase) => {
    const fixture = await setUpRoutes();
    const request = await arrangeCase(fixture, routeCase, fixture.client, { visibility: 'team' });
    const unknownId = randomUUID();
    const response = await sendRequest(fixture.client, request);
    const unknownResponse = await sendRequest(
      fixture.client,
      JSON.parse(JSON.stringify(request).replaceAll(request.itemId, unknownId)),
    );
    expect([response.status, response.text.replaceAll(request.itemId, unknownId)]).toEqual([
      404,
      unknownResponse.text,
    ]);
  },
);

/** Writes that leave the project's content unchanged, or that an archived project still accepts. */
const ARCHIVE_EXEMPT_PATTERN =
  /^GET |\/(read|thread-reads)$|\/media\/\{id\}\/(share|copy)$|\/members\/|^DELETE \/(invites|contacts)/;
const contentWrites = projectCases.filter(
  ({ route, permitted, body }) =>
    permitted.includes('pro') && !ARCHIVE_EXEMPT_PATTERN.test(route) && !body?.archived,
);

test.each(nameCases(contentWrites))('an archived project refuses %s', async (_name, routeCase) => {
  const fixture = await setUpRoutes();
  const request = await arrangeCase(fixture, routeCase, fixture.pro);
  await fixture.pro.patch(fixture.projectPath, { archived: true }).expect(200);
  expect((await sendRequest(fixture.pro, request)).body.error?.code).toBe('project_archived');
});
