// Usage: tsx dev/testing/bundleBoot/main.ts <ios|android> <bundle path>
// Signs in against the real server and opens a project's tabs. An error in the app fails the run.
import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { ApiUser } from '../apiUser';
import { ServerProcess } from '../serverProcess';
import { startBundle } from './phoneRuntime';

const STEP_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 20;

async function createProject(serverUrl) {
  const user = await ApiUser.signUp(serverUrl, 'Dana Reyes');
  const project = await user.createProject('Oak St Remodel');
  await user.createPost(project, { text: 'Framing is done' });
  await user.createTask(project, {
    title: 'Order tile',
    assigneeId: user.id,
    dueDate: '2030-06-03',
  });
  await user.uploadFile(project, { name: 'Notes.txt', buffer: Buffer.from('Measurements') });
  const client = await ApiUser.signUp(serverUrl, 'Priya Shah');
  await user.addMember(project, client, 'client');
  return { user, client };
}

function createDriver({ viewTree, errors }) {
  async function waitUntil(description, find) {
    for (const deadline = Date.now() + STEP_TIMEOUT_MS; Date.now() < deadline;) {
      await sleep(POLL_INTERVAL_MS);
      assert.deepEqual(errors, [], `The app reported errors:\n${errors.join('\n')}`);
      const result = find();
      if (result) return result;
    }
    throw new Error(
      `Timed out on ${description}. The app shows: ${viewTree.listTexts().join(' | ')}`,
    );
  }

  return {
    waitForText: text => waitUntil(`"${text}"`, () => viewTree.listTexts().includes(text)),

    async fillField(label, text) {
      const input = await waitUntil(`the field "${label}"`, () => viewTree.findTextInput(label));
      viewTree.emit(input, 'topChange', { text, eventCount: 1 });
    },

    async pressControl(role, name) {
      const control = await waitUntil(`the ${role} "${name}"`, () =>
        viewTree.findControl(role, name),
      );
      viewTree.emit(control, 'topClick');
    },
  };
}

async function openProjectTabs(app, { user, client }) {
  await app.fillField('E-mail', user.email);
  await app.fillField('Password', user.password);
  await app.pressControl('button', 'Sign in');
  await app.pressControl('button', 'Oak St Remodel');
  await app.waitForText('Framing is done');
  await app.pressControl('tab', 'Tasks');
  await app.waitForText('Order tile');
  await app.pressControl('tab', 'Docs');
  await app.waitForText('Notes.txt');
  await app.pressControl('tab', 'People');
  await app.waitForText(client.name);
}

async function main([platform, bundlePath]) {
  const server = new ServerProcess();
  // Exits also after an uncaught error in the app, which would leave the server running.
  process.on('exit', () => server.child?.kill());
  try {
    const accounts = await createProject((await server.start()).url);
    const app = createDriver(startBundle({ bundlePath, platform, serverUrl: server.url }));
    await openProjectTabs(app, accounts);
    console.log(`${platform}: the release bundle signed in and opened a project's tabs`);
  } finally {
    await server.dispose();
  }
  // The app's timers would keep the process alive.
  process.exit();
}

void main(process.argv.slice(2));
