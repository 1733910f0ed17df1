import { basename } from 'node:path';
import sharp from 'sharp';
import { describe, expect, test, vi } from 'vitest';
import { downloadBytes, readPdfPages } from '../../../testing/documents.js';
import { setUpJob } from '../../jobLinks/tests/setUpJob.js';
import { listStoredFiles } from '../../media/tests/support.js';
import { findCompany } from '../../members/company.js';
import { composeDigest } from '../../notifications/digestMessage.js';

const COMPANY_NAME = 'Reyes & <Sons>';
const ESCAPED_NAME = 'Reyes &amp; &lt;Sons&gt;';

async function setUpCompany() {
  const fixture = await setUpJob();
  const logoBytes = await sharp({
    create: { width: 1200, height: 300, channels: 3, background: 'navy' },
  })
    .png()
    .toBuffer();
  await fixture.pro.patch('/me', { companyName: COMPANY_NAME }).expect(200);
  const { body: user } = await fixture.pro
    .post('/me/company-logo')
    .attach('file', logoBytes, 'logo.png')
    .expect(200);
  return { ...fixture, user };
}

describe("a Pro's company", () => {
  test('leads a PDF', async () => {
    const { client, projectPath } = await setUpCompany();
    const [page] = await readPdfPages(
      await downloadBytes(client.get(`${projectPath}/reports/punch-list`)),
    );
    expect(page).toMatch(/^Reyes & <Sons> Punch list/);
  });

  test('leads an invite, with the logo inline', async () => {
    const { server, pro, projectPath } = await setUpCompany();
    await pro
      .post(`${projectPath}/invites`, { email: 'new@example.com', role: 'client' })
      .expect(201);
    await vi.waitFor(() =>
      expect(server.sentMail.find(({ to }) => to === 'new@example.com')).toMatchObject({
        text: expect.stringMatching(/^Reyes & <Sons>/),
        html: expect.stringContaining(ESCAPED_NAME),
        attachments: [{ cid: 'company-logo' }],
      }),
    );
  });

  test('leads a digest', async () => {
    const { server, pro, client, createTask } = await setUpCompany();
    await createTask(pro, { assigneeId: client.id });
    const { items } = (await client.get('/notifications')).body;
    expect(composeDigest(server.context, client.email, items).html).toContain(ESCAPED_NAME);
  });

  test('leads the job page', async () => {
    const { jobPath, readPage } = await setUpCompany();
    expect(await readPage()).toContain(`src="${jobPath}/logo"><b>${ESCAPED_NAME}</b>`);
  });

  test('does not lead a project in which that user is not a Pro', async () => {
    const { server, team, project } = await setUpJob();
    await team.patch('/me', { companyName: 'Ortiz Tile' }).expect(200);
    expect(findCompany(server.context, project.id)).toBeUndefined();
  });
});

describe('a logo', () => {
  test('keeps its proportions', async () => {
    const { pro, user } = await setUpCompany();
    const { body } = await pro.get(user.companyLogoUrl).expect(200);
    expect(await sharp(body).metadata()).toMatchObject({ width: 600, height: 150 });
  });

  test('is erased from the disk when it is removed', async () => {
    const { server, pro, user } = await setUpCompany();
    const logoPath = server.context.blobStore.getPath(basename(user.companyLogoUrl));
    await pro.delete('/me/company-logo').expect(200);
    await vi.waitFor(() => expect(listStoredFiles(server)).not.toContain(logoPath));
  });
});
