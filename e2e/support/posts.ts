import { fillField, findButton, findRadio, openProject, pressButton } from './actions';
import { createPhoto } from './files';
import { expect, test as base } from './fixtures';
import { createStaffedProject } from './projects';

export { expect };

const PHOTO_NAMES = [
  'kitchen-cabinets',
  'bath-tile',
  'deck-framing',
  'house-exterior',
  'oak-flooring',
  'plumbing-rough-in',
  'wall-framing',
  'countertop-quartz',
  'countertop-soapstone',
  'countertop-butcher-block',
];

export function createPhotos(photoCount) {
  return Array.from({ length: photoCount }, (_, index) =>
    createPhoto(PHOTO_NAMES[index % PHOTO_NAMES.length]),
  );
}

/** Uploads photos as attachments and returns their ids. */
export async function uploadPhotos(user, project, photoCount) {
  const mediaIds = [];
  for (const photo of createPhotos(photoCount))
    mediaIds.push((await user.uploadFile(project, photo, { isAttachment: 'true' })).id);
  return mediaIds;
}

export const test = base.extend({
  /** A new project with its Pro, team member and client. */
  workspace: async ({ createUser }, use) => use(await createStaffedProject(createUser)),
});

/** Creates the posts "Day 1" to "Day <postCount>", in that order. */
export async function createDailyPosts(user, project, postCount) {
  for (let number = 1; number <= postCount; number++)
    await user.createPost(project, { text: `Day ${number}` });
}

export function createComment(user, post, text, fields = {}) {
  return user.request('POST', `/projects/${post.projectId}/comments`, {
    parentType: 'post',
    parentId: post.id,
    text,
    ...fields,
  });
}

export async function openFeed(openPhone, user, project) {
  const page = await openPhone(user);
  await openProject(page, project.name);
  return page;
}

/** Finds the visible post or comment that contains `text`. */
export function findArticle(page, text) {
  return page.getByRole('article').filter({ hasText: text, visible: true });
}

export function openPost(page, text) {
  return findButton(findArticle(page, text), /^Open post/).click();
}

export async function sendComment(page, text) {
  await fillField(page, 'Comment', text);
  await pressButton(page, 'Send comment');
}

export async function choosePostAction(page, name) {
  await pressButton(page, 'Post actions');
  await pressButton(page, name);
}

export async function chooseLabels(page, ...names) {
  for (const name of names) await findRadio(page, name).click();
}

/** Opens Compose in `project`, with a room and a category chosen. */
export async function openCompose(openPhone, user, project) {
  const page = await openFeed(openPhone, user, project);
  await pressButton(page, 'New post');
  await chooseLabels(page, 'Kitchen', 'Plumbing');
  return page;
}
