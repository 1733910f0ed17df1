import { DateTime } from 'luxon';
import { runWrite } from '../../src/database/write.js';
import { updateUser } from '../../src/modules/account/profile.js';
import { createContact } from '../../src/modules/contacts/service.js';
import { requireJob } from '../../src/modules/jobLinks/access.js';
import { answerJobDates } from '../../src/modules/jobLinks/answers.js';
import { createJobLink } from '../../src/modules/jobLinks/links.js';
import { updateMedia } from '../../src/modules/media/service.js';
import { updateProject } from '../../src/modules/projects/service.js';
import { updateTask } from '../../src/modules/tasks/service.js';
import type { DemoProject } from './demoProject.js';
import type { People } from './people.js';

/** Returns the Monday to Wednesday of a coming week. */
function getDates(weekCount: number) {
  const monday = DateTime.now().startOf('week').plus({ weeks: weekCount });
  return {
    startDate: monday.toISODate(),
    dueDate: monday.plus({ days: 2 }).toISODate(),
    dueTime: null,
  };
}

/** Adds a tile setter whose dates moved, a painter who can't make hers, and site notes. */
export async function seedTrades(
  demo: DemoProject,
  { dana }: People,
  planSetId: string,
): Promise<void> {
  const { context, project } = demo;
  runWrite(context, dana, write => updateUser(write, dana.userId, { phone: '(555) 010-0118' }));
  updateProject(context, dana, project.id, {
    siteNotes: 'Lockbox on the side gate: 4417.\nPark on Oak St, not in the driveway.',
  });
  updateMedia(context, dana, planSetId, { isSharedWithTrades: true });
  const addContact = (name: string, trade: string, phone: string) => {
    const { id } = createContact(context, dana, project.id, { name, trade, phone });
    const { url } = createJobLink(context, dana, id);
    return { userId: id, job: requireJob(context, url.split('/').at(-1)!) };
  };

  const sam = addContact('Sam Okafor', 'Tile', '(555) 010-0142');
  const floor = demo.addTask(dana, 'Tile the bath floor', sam, null, {
    ...getDates(2),
    roomId: demo.getRoomId('Bath'),
    notes: 'Hex mosaic, warm gray grout. The boxes are in the garage.',
  });
  updateTask(context, dana, floor.id, getDates(3));
  demo.addTask(dana, 'Seal the shower grout', sam, null, {
    roomId: demo.getRoomId('Bath'),
    mediaIds: await demo.uploadPhotos(dana, 'bath-tile'),
  });

  const rosa = addContact('Rosa Delgado', 'Paint', '(555) 010-0177');
  const trim = demo.addTask(dana, 'Paint the exterior trim', rosa, null, getDates(2));
  const note = 'I am on another job until Wednesday. I could start Thursday.';
  answerJobDates(context, rosa.job, trim.id, 'declined', { ...getDates(2), note });
}
