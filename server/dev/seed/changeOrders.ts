import { runWrite } from '../../src/database/write.js';
import { updateUser } from '../../src/modules/account/profile.js';
import { decideTask } from '../../src/modules/tasks/answers.js';
import type { DemoProject } from './demoProject.js';
import type { People } from './people.js';

export async function seedChangeOrders(demo: DemoProject, { dana, priya }: People): Promise<void> {
  runWrite(demo.context, null, write =>
    updateUser(write, dana.userId, { companyName: 'Reyes Builders' }),
  );
  const type = 'change_order';
  demo.setTime(9);
  const lighting = demo.addTask(dana, 'Under-cabinet lighting', null, null, {
    type,
    notes: 'LED strips under all wall cabinets, on a dimmer by the pantry door.',
    priceCents: 82_000,
    addedDayCount: 1,
    roomId: demo.getRoomId('Kitchen'),
  });
  const pantry = demo.addTask(dana, 'Keep the existing pantry door', null, null, {
    type,
    notes: 'We repaint and rehang the old door in place of a new one.',
    priceCents: -60_000,
    roomId: demo.getRoomId('Kitchen'),
  });
  const floor = demo.addTask(dana, 'Heated bathroom floor', null, null, {
    type,
    notes: 'An electric mat under the tile, with its own circuit and thermostat.',
    priceCents: 230_000,
    addedDayCount: 3,
    roomId: demo.getRoomId('Bath'),
  });
  demo.setTime(8);
  for (const { id } of [lighting, pantry])
    decideTask(demo.context, priya, id, { answer: 'approved', signedName: 'Priya Shah' });
  decideTask(demo.context, priya, floor.id, {
    answer: 'declined',
    note: 'Lovely, but more than we want to spend.',
  });
  demo.setTime(1);
  demo.addTask(dana, 'Pot filler over the range', null, 3, {
    type,
    notes:
      'Run a cold line, add blocking and install the fixture before tile. We supply the fixture.',
    priceCents: 145_000,
    addedDayCount: 2,
    roomId: demo.getRoomId('Kitchen'),
    mediaIds: await demo.uploadPhotos(dana, 'plumbing-rough-in'),
  });
}
