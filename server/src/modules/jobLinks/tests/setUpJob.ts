import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import supertest from 'supertest';
import { addContact } from '../../../testing/contacts.js';
import { setUpProject } from '../../../testing/testProject.js';

export const DATES = { startDate: '2027-03-08', dueDate: '2027-03-10' };

export function createPhotoBytes(background = 'green') {
  return sharp({ create: { width: 8, height: 8, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

/** Starts a project with a contact, one dated task of that contact and its job link. */
export async function setUpJob({ contactFields, serverOptions } = {}) {
  const fixture = await setUpProject(serverOptions);
  const { server, pro } = fixture;
  const contact = await addContact(fixture, contactFields);
  const assignTask = fields => fixture.createTask(pro, { assigneeId: contact.id, ...fields });
  const task = await assignTask({ title: 'Set backsplash tile', ...DATES });
  async function issueLink(issuer = pro) {
    const { body } = await issuer.post(`/contacts/${contact.id}/link`).expect(201);
    return new URL(body.url).pathname;
  }
  const jobPath = await issueLink();
  const taskPath = `${jobPath}/tasks/${task.id}`;
  const browser = supertest(server.url);
  return {
    ...fixture,
    contact,
    task,
    assignTask,
    issueLink,
    jobPath,
    taskPath,
    browser,
    readPage: async (path = jobPath) => (await browser.get(path).expect(200)).text,
    submitForm: (path, fields) => browser.post(path).type('form').send(fields),
    submitCompletion: (submissionId = randomUUID()) =>
      browser.post(`${taskPath}/completion`).field({ submissionId }),
    getTask: async () => (await fixture.listItems(pro, 'tasks')).find(({ id }) => id === task.id),
    listInboxTexts: async (user = pro) =>
      (await user.get('/notifications')).body.items.map(item => item.text),
  };
}
