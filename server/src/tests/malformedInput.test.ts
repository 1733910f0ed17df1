import fc from 'fast-check';
import supertest from 'supertest';
import { expect, test } from 'vitest';
import { setUpProject } from '../testing/testProject.js';
import { projectCases } from './routeCases.js';
import { arrangeCase, openApiDocument, operations, setUpRoutes } from './routeFixture.js';

const PARAMETERS = { seed: 20270110, numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 25) };

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 12 }),
  fc.uuid(),
  fc.base64String(),
  fc.constantFrom(
    '',
    ' ',
    '\0',
    '..',
    '__proto__',
    'constructor',
    '-1',
    '1e999',
    'true',
    'team',
    'done',
    '2027-02-30',
    '0000-01-01',
    '9999-12-31T23:59:59.999Z',
    '24:00',
    'x'.repeat(300),
  ),
);
const valueArbitrary = fc.oneof(
  textArbitrary,
  fc.jsonValue({ maxDepth: 2 }),
  fc.array(textArbitrary, { maxLength: 2 }),
  fc.constant('\ud800'),
);

function listBodyFields({ requestBody }) {
  const { schema } = Object.values(requestBody?.content ?? {})[0] ?? {};
  const resolvedSchema = schema?.$ref
    ? openApiDocument.components.schemas[schema.$ref.split('/').at(-1)]
    : schema;
  return Object.keys(resolvedSchema?.properties ?? {}).filter(name => name !== 'file');
}

/** Generates values for at most two of `names`, so that the other fields stay valid. */
function createOverridesArbitrary(names, arbitrary) {
  if (names.length === 0) return fc.constant({});
  return fc.dictionary(fc.constantFrom(...names), arbitrary, { maxKeys: 2, noNullPrototype: true });
}

function createMutationArbitrary(operation) {
  const queryNames = (operation.parameters ?? [])
    .filter(parameter => parameter.in === 'query')
    .map(({ name }) => name);
  const isMultipart = operation.requestBody?.content['multipart/form-data'];
  const createRareArbitrary = arbitrary =>
    fc.oneof({ weight: 5, arbitrary: fc.constant(undefined) }, { weight: 1, arbitrary });
  return fc.record({
    query: createOverridesArbitrary(
      queryNames,
      fc.oneof(textArbitrary, fc.array(textArbitrary, { maxLength: 2 })),
    ),
    fields: createOverridesArbitrary(
      listBodyFields(operation),
      isMultipart ? textArbitrary : valueArbitrary,
    ),
    fileBytes: fc
      .constant(isMultipart)
      .chain(hasFile => (hasFile ? fc.uint8Array() : fc.constant(undefined))),
    pathValue: createRareArbitrary(
      fc.oneof(textArbitrary.map(encodeURIComponent), fc.constantFrom('%', '%ff')),
    ),
    rawBody: createRareArbitrary(fc.oneof(fc.string(), fc.json())),
    token: createRareArbitrary(fc.string()),
  });
}

test.each(operations)('malformed input to $route never answers 5xx', async operation => {
  const fixture = await setUpRoutes();
  const routeCase = projectCases.find(({ route }) => route === operation.route);
  const valid = routeCase && (await arrangeCase(fixture, routeCase, fixture.pro));
  await fc.assert(
    fc.asyncProperty(
      createMutationArbitrary(operation),
      async ({ query, fields, fileBytes, pathValue, rawBody, token }) => {
        const path =
          pathValue === undefined && valid
            ? valid.path
            : operation.path.replace(/\{\w+\}/g, pathValue ?? 'x');
        const request = fixture.pro.request(operation.method, path).query(query);
        if (token !== undefined) request.set('Authorization', `Bearer ${token}`);
        if (rawBody !== undefined)
          request.type(fileBytes ? 'multipart/form-data; boundary=x' : 'json').send(rawBody);
        else if (fileBytes)
          request
            .field({ ...valid?.fields, ...fields })
            .attach('file', Buffer.from(fileBytes), 'notes.txt');
        else if (operation.requestBody) request.send({ ...valid?.body, ...fields });
        expect((await request).status).toBeLessThan(500);
      },
    ),
    PARAMETERS,
  );
});

test('an unknown route answers 404 in the error format', async () => {
  const { server } = await setUpProject();
  expect((await supertest(server.url).get('/unknown')).body.error.code).toBe('not_found');
});
