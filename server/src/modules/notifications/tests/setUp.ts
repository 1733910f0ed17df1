import { FakePushGateway } from '../../../../dev/fakePushGateway.js';
import { setUpProject } from '../../../testing/testProject.js';
import { sendDueReminders } from '../../reminders/service.js';

export async function listInbox(user) {
  return (await user.get('/notifications').expect(200)).body;
}

export async function listInboxKinds(user) {
  return (await listInbox(user)).items.map(item => item.kind);
}

/** `setUpProject` with the recording PushGateway. The clock starts at 2027-03-01 10:00 project time. */
export async function setUpNotifications(serverOptions) {
  const setup = await setUpProject(serverOptions);
  const { server, pro, team, client } = setup;
  const pushGateway = new FakePushGateway(server.context.pushGateway);
  server.context.pushGateway = pushGateway;

  function setClock(timestamp) {
    server.clock.set(timestamp);
    for (const user of [pro, team, client]) user.renewSession();
  }

  return {
    ...setup,
    pushGateway,
    setClock,
    runReminderJob(timestamp) {
      if (timestamp) setClock(timestamp);
      return sendDueReminders(server.context);
    },
  };
}
