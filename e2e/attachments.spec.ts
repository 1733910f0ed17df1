import { chooseFiles, fillField, findButton, findText, pressButton } from './support/actions';
import { readContent, readDownload } from './support/documents';
import { createPdf } from './support/files';
import { createPhotos, expect, openCompose, openFeed, test, uploadPhotos } from './support/posts';
import { listUploadPaths } from './support/storage';

test.describe('the attachment editor', () => {
  test('removing a photo deletes its file from the phone', async ({ workspace, openPhone }) => {
    const page = await openCompose(openPhone, workspace.team, workspace.project);
    await chooseFiles(page, () => pressButton(page, 'Library'), createPhotos(2));
    await pressButton(page, 'Remove photo 1');
    await expect(findText(page, '1 of 10')).toBeVisible();
    await expect.poll(() => listUploadPaths(page)).toHaveLength(1);
  });

  test('cropping a photo replaces its file', async ({ workspace, openPhone }) => {
    const page = await openCompose(openPhone, workspace.team, workspace.project);
    await chooseFiles(page, () => pressButton(page, 'Library'), createPhotos(1));
    await expect(findText(page, '1 of 10')).toBeVisible();
    const [originalPath] = await listUploadPaths(page);
    await pressButton(page, 'Crop photo 1');
    await findText(page, '1:1').click();
    await pressButton(page, 'Use photo');
    await expect(findText(page, '1 of 10')).toBeVisible();
    await expect
      .poll(() => listUploadPaths(page))
      .toEqual([expect.not.stringMatching(originalPath)]);
  });

  test('the search in Docs ignores accents', async ({ workspace, openPhone }) => {
    for (const name of ['Baño', 'A1', 'A2', 'A3', 'A4', 'A5', 'A6'])
      await workspace.pro.uploadFile(workspace.project, await createPdf(`${name}.pdf`));
    const page = await openCompose(openPhone, workspace.team, workspace.project);
    await pressButton(page, 'From Docs');
    await fillField(page, 'Search by name or room', 'bano');
    await expect(page.getByRole('dialog').getByRole('checkbox')).toHaveText([/Baño\.pdf/]);
  });

  test('an eleventh photo is refused with the limit', async ({ workspace, openPhone }) => {
    const page = await openCompose(openPhone, workspace.team, workspace.project);
    await chooseFiles(page, () => pressButton(page, 'Library'), createPhotos(10));
    await expect(findText(page, '10 of 10')).toBeVisible();
    await pressButton(page, 'Camera');
    await expect(findText(page, 'You can attach up to 10 photos.')).toBeVisible();
  });

  test('an eleventh document is refused, and the first ten are kept', async ({
    workspace,
    openPhone,
  }) => {
    const page = await openCompose(openPhone, workspace.team, workspace.project);
    const documents = await Promise.all(
      Array.from({ length: 11 }, (_, index) => createPdf(`sheet-${index}.pdf`)),
    );
    await chooseFiles(page, () => pressButton(page, 'File'), documents);
    await expect(findText(page, 'You can attach up to 10 documents.')).toBeVisible();
    await expect(findButton(page, /^Remove sheet/)).toHaveCount(10);
    await expect.poll(() => listUploadPaths(page)).toHaveLength(10);
  });

  test('a document from Docs keeps its own audience', async ({ workspace, openPhone }) => {
    const { pro, client, project } = workspace;
    const quote = await pro.uploadFile(project, await createPdf('quote.pdf'), {
      visibility: 'team',
    });
    const page = await openCompose(openPhone, pro, project);
    await pressButton(page, 'From Docs');
    await page.getByRole('checkbox', { name: /quote\.pdf/ }).click();
    await pressButton(page, 'Attach 1');
    await fillField(page, 'Post text', 'The quote is in.');
    await pressButton(page, 'Post');
    await expect
      .poll(() => pro.listItems(project, 'posts'))
      .toMatchObject([{ mediaIds: [quote.id] }]);
    expect(await client.listItems(project, 'posts')).toMatchObject([{ mediaIds: [] }]);
  });
});

test('a deleted document reads "File no longer available"', async ({ workspace, openPhone }) => {
  const plan = await workspace.pro.uploadFile(workspace.project, await createPdf('plan.pdf'));
  await workspace.pro.createPost(workspace.project, { mediaIds: [plan.id] });
  const page = await openFeed(openPhone, workspace.client, workspace.project);
  await expect(findText(page, 'plan.pdf')).toBeVisible();
  await workspace.pro.request('DELETE', `/media/${plan.id}`);
  await expect(findText(page, 'File no longer available')).toBeVisible();
});

test.describe('the gallery', () => {
  async function openGallery({ workspace, openPhone }) {
    const mediaIds = await uploadPhotos(workspace.pro, workspace.project, 3);
    await workspace.pro.createPost(workspace.project, { mediaIds });
    const page = await openFeed(openPhone, workspace.client, workspace.project);
    await pressButton(page, 'Open photo 2 of 3');
    const photo = page.getByRole('img', { name: 'Photo 2 of 3' });
    await expect(photo).toBeAttached();
    return { page, getPhotoWidth: async () => (await photo.boundingBox()).width };
  }

  async function swipeLeft(page) {
    await page.mouse.move(340, 420);
    await page.mouse.down();
    await page.mouse.move(60, 420, { steps: 10 });
    await page.mouse.up();
  }

  const findPosition = page => page.getByRole('heading', { name: /^\d of 3$/ });

  test('a swipe shows the next photo', async ({ workspace, openPhone }) => {
    const { page } = await openGallery({ workspace, openPhone });
    await expect(findPosition(page)).toHaveText('2 of 3');
    await swipeLeft(page);
    await expect(findPosition(page)).toHaveText('3 of 3');
  });

  test('a thumbnail shows its photo', async ({ workspace, openPhone }) => {
    const { page } = await openGallery({ workspace, openPhone });
    await pressButton(page, 'Show photo 1');
    await expect(page.getByRole('img', { name: 'Photo 1 of 3' })).toBeInViewport();
  });

  test('Share hands over the current photo', async ({ workspace, openPhone }) => {
    const { page } = await openGallery({ workspace, openPhone });
    const [post] = await workspace.pro.listItems(workspace.project, 'posts');
    const expectedBytes = await readContent(workspace.pro, { id: post.mediaIds[1] });
    const sharedFile = await readDownload(page, () => pressButton(page, 'Share photo'));
    expect(sharedFile.name).toBe('bath-tile.jpg');
    expect(sharedFile.buffer.equals(expectedBytes)).toBe(true);
  });

  test('a double tap zooms, after which a drag pans instead of paging', async ({
    workspace,
    openPhone,
  }) => {
    const { page, getPhotoWidth } = await openGallery({ workspace, openPhone });
    await page.mouse.dblclick(195, 420);
    await expect.poll(getPhotoWidth).toBeCloseTo(390 * 2.5);
    await swipeLeft(page);
    const photo = page.getByRole('img', { name: 'Photo 2 of 3' });
    await expect.poll(async () => (await photo.boundingBox()).x).toBeLessThan(-450);
    await expect(findPosition(page)).toHaveText('2 of 3');
  });

  test('a pinch zooms', async ({ workspace, openPhone }) => {
    const { page, getPhotoWidth } = await openGallery({ workspace, openPhone });
    const session = await page.context().newCDPSession(page);
    const sendTouches = (type, spread) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: [-spread, spread].map((offset, id) => ({ id, x: 195 + offset, y: 420 })),
      });
    await sendTouches('touchStart', 30);
    for (let spread = 40; spread <= 150; spread += 10) await sendTouches('touchMove', spread);
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await expect.poll(getPhotoWidth).toBeGreaterThan(390 * 2);
  });
});
