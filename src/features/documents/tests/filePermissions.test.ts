import { createProjectView } from '../../projects';
import { getFilePermissions, listTransferTargets } from '../domain/filePermissions';

const plan = {
  projectId: 'oak',
  uploaderId: 'uploader',
  kind: 'document',
  visibility: 'everyone',
  versionNumber: 2,
  isAttachment: false,
  isLocked: false,
};

function listPermissions(settings, fileFields = {}) {
  const project = createProjectView(
    { rooms: [], categories: [], archived: false, ...settings },
    { items: [], formerMembers: [], contacts: [] },
    'user',
  );
  const permissions = getFilePermissions(project, { ...plan, ...fileFields }, 'user');
  return Object.keys(permissions).filter(name => permissions[name]);
}

test("a team member only reads the history of another's document", () => {
  expect(listPermissions({ role: 'team' })).toEqual(['hasReadableHistory']);
});

test('an archived project allows only copying and the history', () => {
  expect(listPermissions({ role: 'pro', archived: true })).toEqual([
    'isCopyable',
    'hasReadableHistory',
  ]);
});

test("a decision's photo is not removable", () => {
  expect(listPermissions({ role: 'pro' }, { isLocked: true })).not.toContain('isRemovable');
});

test.each([
  ['team', false],
  ['pro', true],
])("whether role %s removes their file with another's version is %s", (role, isRemovable) => {
  const permissions = listPermissions({ role }, { uploaderId: 'user', hasOthersVersions: true });
  expect(permissions.includes('isRemovable')).toBe(isRemovable);
});

describe('transfer targets', () => {
  const projects = [
    { id: 'oak', role: 'pro', archived: false },
    { id: 'harbor', role: 'pro', archived: false },
    { id: 'birch', role: 'team', archived: false },
    { id: 'elm', role: 'pro', archived: true },
  ];
  const listIds = userId => listTransferTargets(projects, plan, userId).map(({ id }) => id);

  test('the uploader has every other active project', () => {
    expect(listIds('uploader')).toEqual(['harbor', 'birch']);
  });

  test('anyone else has only those in which they are a Pro', () => {
    expect(listIds('user')).toEqual(['harbor']);
  });
});
