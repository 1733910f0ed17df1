import { dismissQuestions, listQuestions } from '../../src/modules/posts/questions.js';
import { updateProject } from '../../src/modules/projects/service.js';
import { markThreadRead } from '../../src/modules/projects/threadReads.js';
import type { DemoProject } from './demoProject.js';
import type { People } from './people.js';

const UPDATE_TEXT = `Done:
• Drywall, primer and the shower tile

Next week:
• Cabinets Tue – Thu, oak floor from Wed

What we need from you:
• Your pick for the countertop`;

/** Adds a weekly update that the client has seen, and a question of hers that has no reply yet. */
export async function seedClientUpdates(demo: DemoProject, { dana, priya }: People): Promise<void> {
  const projectId = demo.project.id;
  for (const { threadId, createdAt } of listQuestions(demo.context, projectId))
    dismissQuestions(demo.context, dana, projectId, { threadId, createdUntil: createdAt });
  const update = await demo.addPost(dana, ['General', 'General'], UPDATE_TEXT, {
    kind: 'weekly_update',
    photos: ['kitchen-cabinets', 'bath-tile', 'oak-flooring'],
  });
  updateProject(demo.context, dana, projectId, { coverMediaId: update.mediaIds[0] });
  markThreadRead(demo.context, priya, projectId, {
    threadId: update.id,
    readAt: update.createdAt,
  });
  demo.addComment(
    priya,
    update,
    'Looking great. Is it too late to add a towel warmer in the bath?',
  );
}
