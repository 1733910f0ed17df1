import { describe, expect, test } from 'vitest';
import { PDF_BYTES, setUpProject } from '../../../testing/testProject.js';
import { createPhotoBytes } from '../../media/tests/support.js';

/** Creates a selection for the client, with a plan from Docs and an option photo from a post. */
async function setUpOffer() {
  const setup = await setUpProject();
  const { pro, client, labelIds, createPost, createTask, uploadFile } = setup;
  const plan = await uploadFile(pro);
  const photo = await uploadFile(pro, { isAttachment: 'true' }, await createPhotoBytes(), 'a.jpg');
  const post = await createPost(pro, { mediaIds: [photo.id] });
  const offer = {
    title: 'Countertop',
    notes: 'Island only',
    roomId: labelIds.roomId,
    mediaIds: [plan.id],
  };
  const task = await createTask(pro, {
    ...offer,
    assigneeId: client.id,
    options: [{ name: 'Quartz', mediaId: photo.id }],
  });
  const taskPath = `/tasks/${task.id}`;
  return {
    ...setup,
    plan,
    post,
    offer,
    taskPath,
    approve: fields =>
      client.post(`${taskPath}/decisions`, { optionId: task.options[0].id, ...fields }),
    addPlanVersion: () =>
      pro.post(`/media/${plan.id}/versions`).attach('file', PDF_BYTES, 'plan.pdf').expect(201),
    listTexts: async user => (await user.get('/notifications')).body.items.map(item => item.text),
  };
}

const offerChanges = [
  { title: 'Countertop and backsplash' },
  { notes: 'All counters' },
  { roomId: null },
  { mediaIds: [] },
];

describe('an approval', () => {
  test('of the current offer records it', async () => {
    const { offer, plan, approve } = await setUpOffer();
    const { body } = await approve({ base: offer }).expect(201);
    expect(body.decisions).toMatchObject([
      { ...offer, roomName: 'Kitchen', documents: [{ mediaId: plan.id, versionNumber: 1 }] },
    ]);
  });

  test.each(offerChanges)('is refused after the change %j', async change => {
    const { pro, offer, taskPath, approve } = await setUpOffer();
    await pro.patch(taskPath, change).expect(200);
    expect((await approve({ base: offer }).expect(409)).body.error.code).toBe('selection_changed');
  });

  test('is refused after a new version of an attached document', async () => {
    const { plan, approve, addPlanVersion } = await setUpOffer();
    await addPlanVersion();
    const { body } = await approve({ base: { versionNumbers: { [plan.id]: 1 } } });
    expect(body.error.code).toBe('selection_changed');
  });

  test('ignores an attachment that the approver cannot read', async () => {
    const { pro, plan, offer, approve, listItems } = await setUpOffer();
    await pro.patch(`/media/${plan.id}`, { visibility: 'team' }).expect(200);
    await approve({ base: { ...offer, mediaIds: [] } }).expect(201);
    expect((await listItems(pro, 'tasks'))[0].decisions[0].mediaIds).toEqual([]);
  });

  test('keeps when it was made and when it arrived', async () => {
    const performedAt = '2027-02-26T16:00:00.000Z';
    const { body } = await (await setUpOffer()).approve({ performedAt });
    expect(body).toMatchObject({
      completedAt: performedAt,
      decisions: [{ decidedAt: performedAt, receivedAt: expect.stringMatching(/^2027-03-01/) }],
    });
  });
});

describe('an approved selection', () => {
  async function setUpApproval() {
    const setup = await setUpOffer();
    const { body } = await setup.approve().expect(201);
    return { ...setup, decision: body.decisions[0] };
  }

  test.each(offerChanges)('refuses the change %j', async change => {
    const { team, taskPath } = await setUpApproval();
    expect((await team.patch(taskPath, change).expect(409)).body.error.code).toBe(
      'decision_locked',
    );
  });

  test.each(offerChanges)('keeps its decision through a reopening with %j', async change => {
    const { team, taskPath, decision } = await setUpApproval();
    const { body } = await team.patch(taskPath, { status: 'open', ...change });
    expect(body).toMatchObject({ ...change, decisions: [decision] });
  });

  test('keeps the approved title in the Inbox', async () => {
    const { pro, taskPath, listTexts } = await setUpApproval();
    await pro.patch(taskPath, { status: 'open', title: 'Backsplash' }).expect(200);
    expect(await listTexts(pro)).toEqual(['Priya Shah approved Quartz for Countertop']);
  });

  test('records who reopened it', async () => {
    const { team, taskPath, decision } = await setUpApproval();
    expect((await team.patch(taskPath, { status: 'open' })).body.reopenings).toMatchObject([
      { decisionId: decision.id, reopenedBy: team.id, reopenedByName: 'Marco Ortiz' },
    ]);
  });

  test.each(['client', 'pro'])('tells the %s that it was reopened', async recipient => {
    const setup = await setUpApproval();
    await setup.team.patch(setup.taskPath, { status: 'open' }).expect(200);
    expect(await setup.listTexts(setup[recipient])).toContain('Marco Ortiz reopened Countertop');
  });

  test.each([{}, { status: 'open' }])('cannot become team-only with %j', async fields => {
    const { pro, taskPath } = await setUpApproval();
    const { body } = await pro.patch(taskPath, { ...fields, visibility: 'team' }).expect(409);
    expect(body.error.code).toBe('has_decisions');
  });

  test('keeps the post that supplied its photo from becoming team-only', async () => {
    const { pro, post } = await setUpApproval();
    const { body } = await pro.patch(`/posts/${post.id}`, { visibility: 'team' }).expect(409);
    expect(body.error.code).toBe('file_locked');
  });

  test('keeps its attachment from being deleted', async () => {
    const { pro, plan } = await setUpApproval();
    expect((await pro.delete(`/media/${plan.id}`)).status).toBe(409);
  });

  test('lets the client read the approved version of a document, and no other earlier one', async () => {
    const { client, plan, addPlanVersion } = await setUpApproval();
    await addPlanVersion();
    await addPlanVersion();
    const download = version => client.get(`/media/${plan.id}/content?version=${version}`);
    expect([(await download(1)).status, (await download(2)).status]).toEqual([200, 403]);
  });
});
