import {
  chooseOption,
  fillField,
  findButton,
  findCheckbox,
  findHeading,
  findText,
  openTab,
  pressButton,
} from './support/actions';
import { findSheet, test, uploadFiles } from './support/documents';
import { expect } from './support/fixtures';
import { stallRequests } from './support/network';
import { createPattern, toJpegFile } from './support/photos';

const TAKEN_AT = '2025-09-14T18:00:00.000Z';

const createFile = name => toJpegFile(createPattern(120, 90), name);

async function uploadPhoto({ pro, project }, name, fields = {}) {
  return pro.uploadFile(project, await createFile(name), fields);
}

/** Posts a.jpg and b.jpg in the first room, and opens the photo grid. */
async function openPostedPhotos(site) {
  const mediaIds = [];
  for (const name of ['a.jpg', 'b.jpg'])
    mediaIds.push((await uploadPhoto(site, name, { isAttachment: 'true', takenAt: TAKEN_AT })).id);
  const roomId = site.project.rooms[0].id;
  await site.pro.createPost(site.project, { text: 'Rough-in', mediaIds, roomId });
  const page = await site.openDocs();
  await chooseOption(page, 'Photos');
  return { page, mediaIds, roomId, listPhotos: () => site.pro.listItems(site.project, 'media') };
}

async function selectAll(page) {
  await pressButton(page, 'Select');
  await pressButton(page, /^Select all/);
}

test.describe('the grid', () => {
  test('jumps to a month beyond the rows that it has laid out', async ({ site }) => {
    for (let dayIndex = 0; dayIndex < 70; dayIndex++) {
      const takenAt = new Date(Date.UTC(2025, 10, 30 - dayIndex, 18)).toISOString();
      await uploadPhoto(site, `${dayIndex}.jpg`, { takenAt });
    }
    const page = await site.openDocs();
    await chooseOption(page, 'Photos');
    await pressButton(page, 'Jump to month');
    await pressButton(page, /September 2025/);
    await expect(findHeading(page, 'Sep 30, 2025 · 1')).toBeInViewport();
  });

  test('shows one progress bar for all uploads', async ({ site }) => {
    const page = await site.openDocs();
    await expect(findText(page, 'No documents yet')).toBeVisible();
    await stallRequests(page);
    await uploadFiles(page, await Promise.all(['a.jpg', 'b.jpg'].map(createFile)));
    await expect(findText(page, /Uploading|Waiting/)).toHaveText(['Uploading photo 1 of 2']);
    await expect(page.getByRole('progressbar')).toHaveCount(1);
  });

  test('shares and relabels the selected photos', async ({ site }) => {
    const { page, listPhotos } = await openPostedPhotos(site);
    const sharedNames = [];
    page.on('download', download => sharedNames.push(download.suggestedFilename()));
    await selectAll(page);
    await pressButton(page, 'Share');
    await expect.poll(() => sharedNames.sort()).toEqual(['a.jpg', 'b.jpg']);

    const room = site.project.rooms[2];
    await pressButton(page, 'Relabel');
    await chooseOption(page, room.name);
    await pressButton(page, 'Save');
    await expect.poll(listPhotos).toMatchObject([{ roomId: room.id }, { roomId: room.id }]);
  });

  test('moves the selected photos', async ({ site }) => {
    const target = await site.pro.createProject('Garage');
    const { page } = await openPostedPhotos(site);
    await selectAll(page);
    await pressButton(page, 'Move');
    await chooseOption(page, 'Garage');
    await pressButton(findSheet(page, 'Move to project'), 'Move');
    await expect.poll(() => site.pro.listItems(target, 'media')).toHaveLength(2);
  });

  test('deletes only the selected photos', async ({ site }) => {
    const { page, listPhotos } = await openPostedPhotos(site);
    await pressButton(page, 'Select');
    await findCheckbox(page, 'a.jpg').click();
    await pressButton(page, 'Delete');
    await pressButton(page.getByRole('dialog'), 'Delete');
    await expect.poll(listPhotos).toMatchObject([{ fileName: 'b.jpg' }]);
  });
});

test.describe('the viewer', () => {
  test('shows the date, author and labels, takes a caption and opens the post', async ({
    site,
  }) => {
    const { page, listPhotos } = await openPostedPhotos(site);
    await pressButton(page, 'b.jpg');
    await expect(findText(page, /^Sep 14, 2025 at/)).toBeVisible();
    await expect(findText(page, new RegExp(`^${site.pro.name} · Kitchen`))).toBeVisible();

    await pressButton(page, 'Add a caption');
    await fillField(page, 'What does the photo show?', 'Vent stack');
    await pressButton(page, 'Save');
    await expect.poll(listPhotos).toMatchObject([{ caption: 'Vent stack' }, { caption: null }]);

    await pressButton(page, 'Open the post: Rough-in');
    await expect(findButton(page, 'Open photo 1 of 2')).toBeVisible();
  });

  test('"Edit a copy" adds a photo with the same date and room', async ({ site }) => {
    const { page, roomId, listPhotos } = await openPostedPhotos(site);
    await pressButton(page, 'a.jpg');
    await pressButton(page, 'Edit a copy');
    await expect(findText(page, '120 × 90')).toBeVisible();
    await pressButton(page, 'Rotate');
    await pressButton(page, 'Use photo');
    await expect
      .poll(listPhotos)
      .toMatchObject([
        { fileName: 'a (edited).jpg', width: 90, takenAt: TAKEN_AT, roomId },
        { fileName: 'b.jpg' },
        { fileName: 'a.jpg', width: 120 },
      ]);
  });

  test('"Make a punch item" attaches the photo and takes its room', async ({ site }) => {
    const { page, mediaIds, roomId } = await openPostedPhotos(site);
    await pressButton(page, 'a.jpg');
    await pressButton(page, 'Make a punch item');
    await fillField(page, 'Title', 'Strap the vent');
    await pressButton(page, 'Save');
    await expect
      .poll(() => site.pro.listItems(site.project, 'tasks'))
      .toMatchObject([{ type: 'punch', mediaIds: [mediaIds[0]], roomId }]);
  });
});

test('From Docs attaches several photos that are already in a post', async ({ site }) => {
  const { page, mediaIds } = await openPostedPhotos(site);
  await openTab(page, 'Posts');
  await pressButton(page, 'New post');
  await pressButton(page, 'From Docs');
  for (const name of ['a.jpg', 'b.jpg']) await findCheckbox(page, name).click();
  await pressButton(page, 'Attach 2');
  await pressButton(page, 'Post');
  await expect
    .poll(() => site.pro.listItems(site.project, 'posts'))
    .toMatchObject([{ mediaIds }, { mediaIds }]);
});
