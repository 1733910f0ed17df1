import { continuePinWalk, createFirstSetup, endPinWalk } from '../domain/newTaskSetup';
import { EMPTY_TASK_VALUES } from '../domain/taskValues';

jest.mock('../../attachments', () => ({
  createDraftAttachment: file => ({ mediaId: 'new', file }),
}));

const project = {
  id: 'project',
  role: 'pro',
  assignees: [],
  rooms: [{ id: 'bath' }],
  can: () => true,
};
const pin = { mediaId: 'plan', sheetId: 'sheet', x: 0.5, y: 0.5 };

afterEach(() => endPinWalk(project.id));

test('a draft without a pin field opens unpinned', () => {
  const { pin: _pin, ...draft } = { ...EMPTY_TASK_VALUES, title: 'Caulk' };
  expect(createFirstSetup(project, {}, draft).values).toMatchObject({ title: 'Caulk', pin: null });
});

test('the next item of a pin walk keeps the room and the audience, at its own pin', () => {
  continuePinWalk(project.id, {
    ...EMPTY_TASK_VALUES,
    title: 'Caulk',
    roomId: 'bath',
    visibility: 'team',
    pin: { ...pin, x: 0 },
  });
  const { values } = createFirstSetup(project, { type: 'punch', pin }, undefined);
  expect(values).toMatchObject({ title: '', roomId: 'bath', visibility: 'team', pin });
});

test('markup of a team-only plan starts a team-only task', () => {
  const markup = { file: { name: 'A-101 markup.jpg' }, visibility: 'team' };
  const { values } = createFirstSetup(project, { markup }, undefined);
  expect(values).toMatchObject({ attachments: [{ file: markup.file }], visibility: 'team' });
});

test('a team-only photo starts a team-only item in its room', () => {
  const photo = { mediaId: 'photo', roomId: 'bath', visibility: 'team' };
  expect(createFirstSetup(project, { type: 'punch', photo }, undefined).values).toMatchObject({
    attachments: [{ mediaId: 'photo' }],
    roomId: 'bath',
    visibility: 'team',
  });
});
