import assert from 'node:assert/strict';
import { isRejected } from '../../../src/shared/sync/operations';
import { Disruptions } from './disruptions';
import { Intents } from './intents';
import {
  assertExactlyOnce,
  assertInOrder,
  assertNothingWaits,
  assertPhoneShows,
  readServerView,
} from './invariants';
import { Races } from './races';
import { ScheduleActions } from './scheduleActions';
import { UserActions } from './userActions';
import { World } from './world';

const STEP_DELAYS_MS = [0, 5, 30, 100, 200, 400, 1500, 6000];

const userActionWeights = {
  createPost: 4,
  createTask: 2,
  createTaskBatch: 1,
  changeTaskBatch: 3,
  createComment: 3,
  uploadFile: 1,
  editText: 4,
  editAttachments: 2,
  changeVisibility: 3,
  toggleTask: 2,
  deleteRow: 2,
  transferFile: 2,
  retryChange: 1,
  confirmChange: 1,
  discardChange: 2,
};
const scheduleActionWeights = { confirmDates: 1, addDayOff: 1 };
const raceWeights = { raceEdits: 2, raceApproval: 1, raceAudience: 2 };
const disruptionWeights = {
  changeLink: 5,
  restartApp: 2,
  restartServer: 1,
  expireAccessTokens: 1,
  takeBackup: 1,
  restoreBackup: 1,
  changeMembership: 3,
  deleteOrRestoreItem: 4,
};
const stepNames = Object.entries({
  ...userActionWeights,
  ...scheduleActionWeights,
  ...raceWeights,
  ...disruptionWeights,
}).flatMap(([name, weight]) => Array(weight).fill(name));

interface ScheduleOptions {
  stepCount: number;
  log?: (line: string) => void;
}

async function runSteps(world: World, intents: Intents, { stepCount, log }: ScheduleOptions) {
  const { random, phones, projects, scheduler } = world;
  let phone = random.pickItem(phones);
  for (let index = 0; index < stepCount; index++) {
    await scheduler.advance(random.pickItem(STEP_DELAYS_MS));
    if (random.isChosen(0.4)) phone = random.pickItem(phones);
    const project = projects[random.isChosen(0.93) ? 0 : 1];
    const name = random.pickItem(stepNames);
    log?.(`${scheduler.nowMs} ms: ${phone.user.name} ${name} in ${project.id}`);
    if (name in disruptionWeights) {
      await new Disruptions(phone, project)[name]();
    } else if (name in scheduleActionWeights) {
      phone.sync.puller.openProject(project.id);
      await new ScheduleActions(phone, project)[name]();
    } else {
      phone.sync.puller.openProject(project.id);
      const Steps = name in raceWeights ? Races : UserActions;
      await new Steps(phone, project, intents)[name]();
    }
  }
}

async function discardRejectedOperations(phone): Promise<void> {
  for (const { id } of phone.operations.filter(isRejected))
    await phone.world.scheduler.waitFor(phone.sync.discardOperation(id));
}

/** Ends the faults and checks the result. Nothing prompts the phones: they recover by themselves. */
async function checkConvergence(world: World, intents: Intents): Promise<void> {
  const { phones, scheduler } = world;
  world.network.faultProbability = 0;
  for (const phone of phones) phone.setLinkState('up');
  await scheduler.runUntilIdle();
  assertExactlyOnce(world, intents);
  assertInOrder(world);
  for (const phone of phones) assertNothingWaits(phone);

  while (phones.some(phone => phone.operations.some(isRejected))) {
    for (const phone of phones) await discardRejectedOperations(phone);
    await scheduler.runUntilIdle();
  }
  for (const phone of phones) {
    assertNothingWaits(phone);
    // A kill between the removal of an operation and of its file leaves the file.
    if (phone.killCount === 0) assert.deepEqual([...phone.files.files.keys()], []);
    const serverView = await readServerView(phone);
    await assertPhoneShows(phone, serverView);
    phone.setLinkState('down');
    await phone.restartApp();
    await assertPhoneShows(phone, serverView);
    phone.killApp();
  }
  assert.deepEqual(world.auditor.violations, []);
}

/** Runs the schedule of `seed`, and throws if it violates an invariant. Returns its counts. */
export async function runSchedule(baseline, seed: number, options: ScheduleOptions) {
  const world = new World(baseline, seed);
  const { random, network, auditor } = world;
  network.faultProbability = random.pickItem([0, 0.01, 0.03, 0.08]);
  network.pageSize = random.pickItem([1, 2, 1000, 1000]);
  const intents = new Intents();
  await world.run(async () => {
    for (const phone of world.phones) phone.sync.puller.openProject(world.projects[0].id);
    await world.scheduler.advance(random.pickItem([200, 1500, 1500]));
    await runSteps(world, intents, options);
    await checkConvergence(world, intents);
  });
  return {
    requestCount: network.requests.length,
    appliedWriteCount: auditor.appliedWrites.length,
    rolledBackWriteCount: auditor.appliedWrites.filter(write => write.isRolledBack).length,
  };
}
