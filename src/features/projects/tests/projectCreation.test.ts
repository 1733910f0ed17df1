import { ApiError } from '../../../shared/api/errors';
import { createProject } from '../domain/projectCreation';

const rooms = [
  { id: 'kitchen', name: 'Kitchen' },
  { id: 'bath', name: 'Bath' },
];

/** Repeats a creation that the server already has, and returns the requests that follow it. */
async function repeatCreation(fields) {
  const requests = [];
  const createMethod =
    method =>
    async (route, { params, body }) => {
      if (route === '/projects') throw new ApiError(409, { error: { code: 'duplicate_id' } });
      requests.push([method, params.path.labelId, body]);
      return { response: { ok: true }, data: { rooms, categories: [] } };
    };
  const api = Object.fromEntries(
    ['POST', 'PATCH', 'DELETE'].map(name => [name, createMethod(name)]),
  );
  await createProject(api, { id: 'project', ...fields });
  return requests;
}

test('a repeated creation stores the corrected name', async () => {
  expect(await repeatCreation({ name: 'Oak St' })).toEqual([
    ['PATCH', undefined, { name: 'Oak St' }],
  ]);
});

test('a repeated creation replaces every room without leaving the project with none', async () => {
  expect((await repeatCreation({ rooms: ['Deck', 'Shed'] })).slice(1)).toEqual([
    ['DELETE', 'bath', undefined],
    ['PATCH', 'kitchen', { name: 'Deck' }],
    ['POST', undefined, { kind: 'room', name: 'Shed' }],
  ]);
});
