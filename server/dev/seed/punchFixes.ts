import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import type { Caller } from '../../src/http/route.js';
import { createComment } from '../../src/modules/comments/service.js';
import { reviewFix } from '../../src/modules/tasks/reviews.js';
import { updateTask } from '../../src/modules/tasks/service.js';
import type { DemoProject } from './demoProject.js';
import type { People } from './people.js';

interface Fix {
  title: string;
  room: string;
  photoName: string;
  worker: Caller;
  note: string;
}

/** Adds a punch item whose "before" is a hazy copy of its "after", and completes it. */
async function addFixedItem(demo: DemoProject, pro: Caller, fix: Fix): Promise<string> {
  const { title, room, photoName, worker, note } = fix;
  const photo = await readFile(new URL(`../photos/${photoName}.jpg`, import.meta.url));
  const hazyPhoto = await sharp(photo).modulate({ saturation: 0.6 }).linear(0.65, 75).toBuffer();
  const { id } = demo.addTask(pro, title, worker, 2, {
    type: 'punch',
    roomId: demo.getRoomId(room),
    mediaIds: [await demo.uploadFile(pro, 'Before.jpg', hazyPhoto, { isAttachment: true })],
  });
  const comment = createComment(demo.context, worker, demo.project.id, {
    parentType: 'task',
    parentId: id,
    text: note,
    mediaIds: await demo.uploadPhotos(worker, photoName),
  });
  updateTask(demo.context, worker, id, { status: 'done', fixCommentId: comment.id });
  return id;
}

/** Adds two fixes to check, and one that was sent back. */
export async function seedPunchFixes(demo: DemoProject, { dana, jun, lena }: People) {
  await addFixedItem(demo, dana, {
    title: 'Grout haze on the shower wall',
    room: 'Bath',
    photoName: 'bath-tile',
    worker: lena,
    note: 'Cleaned and sealed.',
  });
  await addFixedItem(demo, dana, {
    title: 'Drywall dust in the floor finish',
    room: 'Living',
    photoName: 'oak-flooring',
    worker: lena,
    note: 'Screened and recoated. Keep off it until the morning.',
  });
  const taskId = await addFixedItem(demo, dana, {
    title: 'Overspray on the cabinet doors',
    room: 'Kitchen',
    photoName: 'kitchen-cabinets',
    worker: jun,
    note: 'Wiped down the lower doors.',
  });
  reviewFix(demo.context, dana, taskId, {
    result: 'sent_back',
    note: 'The two uppers by the window still have it.',
  });
}
