import type { Context } from '../../src/context.js';
import { createInvite } from '../../src/modules/invites/service.js';
import { markProjectRead } from '../../src/modules/projects/service.js';
import { decideTask } from '../../src/modules/tasks/answers.js';
import { updateTask } from '../../src/modules/tasks/service.js';
import { seedChangeOrders } from './changeOrders.js';
import { seedClientUpdates } from './clientUpdates.js';
import { DemoProject } from './demoProject.js';
import type { People } from './people.js';
import { seedPlanPins } from './planPins.js';
import { drawPlan } from './plans.js';
import { drawPlanSet } from './planSet/planSet.js';
import { seedPunchFixes } from './punchFixes.js';
import { seedTrades } from './trades.js';

const FINISH_SCHEDULE =
  'Room,Surface,Finish\r\nKitchen,Cabinets,Sage green satin\r\nBath,Shower,Green zellige\r\nLiving,Floor,White oak matte\r\n';

async function seedDocuments(demo: DemoProject, { dana, marco }: People): Promise<string> {
  const { name } = demo.project;
  const plans = demo.getLabelIds(['General', 'Plans']);
  await demo.uploadFile(
    marco,
    'Plumber quote.txt',
    Buffer.from('Rough-in and trim, kitchen and bath: $8,400\n'),
    {
      ...demo.getLabelIds(['Bath', 'Plumbing']),
      visibility: 'team',
    },
  );
  await demo.uploadFile(dana, 'Finish schedule.csv', Buffer.from(FINISH_SCHEDULE), plans);
  const kitchenPlan = await drawPlan(
    name,
    ['Kitchen layout'],
    [
      ['Kitchen', 120, 70, 400, 400],
      ['Pantry', 520, 70, 160, 220],
    ],
  );
  await demo.uploadFile(
    dana,
    'Kitchen layout.pdf',
    kitchenPlan,
    demo.getLabelIds(['Kitchen', 'Cabinets']),
  );
  return demo.uploadFile(dana, 'Plan set rev B.pdf', await drawPlanSet('B'), plans);
}

async function seedSelections(demo: DemoProject, { dana, priya }: People): Promise<void> {
  const [tileId] = await demo.uploadPhotos(dana, 'bath-tile');
  const tile = demo.addTask(dana, 'Shower tile', priya, -18, {
    roomId: demo.getRoomId('Bath'),
    options: [
      { name: 'Green zellige', priceCents: 42_000, mediaId: tileId },
      { name: 'White subway', detail: 'Included' },
    ],
  });
  decideTask(demo.context, priya, tile.id, { optionId: tile.options[1]!.id });
  updateTask(demo.context, dana, tile.id, {
    status: 'open',
    notes: 'Walls and niche, to the ceiling.',
  });
  decideTask(demo.context, priya, tile.id, { optionId: tile.options[0]!.id });

  demo.setTime(3);
  const [quartzId, soapstoneId, woodId] = await demo.uploadPhotos(
    dana,
    'countertop-quartz',
    'countertop-soapstone',
    'countertop-butcher-block',
  );
  const countertop = demo.addTask(dana, 'Choose the kitchen countertop', priya, 1, {
    roomId: demo.getRoomId('Kitchen'),
    notes: 'The fabricator measures this week, so we need your pick before then.',
    options: [
      { name: 'White quartz', detail: 'Included', mediaId: quartzId },
      { name: 'Soapstone', detail: '3 weeks to arrive', priceCents: 185_000, mediaId: soapstoneId },
      { name: 'Butcher block', detail: 'Needs oiling', priceCents: -60_000, mediaId: woodId },
    ],
  });
  demo.addComment(
    dana,
    countertop,
    'Samples are on the island if you want to see them in daylight.',
  );
}

async function seedTasks(demo: DemoProject, { dana, marco, lena, jun }: People): Promise<void> {
  const [kitchen, living, bath] = ['Kitchen', 'Living', 'Bath'].map(name => ({
    roomId: demo.getRoomId(name),
  }));
  const inspection = demo.addTask(dana, 'Rough plumbing inspection', marco, -4, {
    tags: ['permit', 'plumbing'],
  });
  updateTask(demo.context, marco, inspection.id, { status: 'done' });
  demo.addTask(dana, 'Order the shower valve trim', marco, -1, { ...bath, tags: ['plumbing'] });
  demo.addTask(dana, 'Lay oak floor in the living room', lena, 3, {
    ...living,
    status: 'in_progress',
    tags: ['flooring'],
  });
  demo.addTask(dana, 'Touch up paint by the pantry', jun, 5, {
    ...kitchen,
    type: 'punch',
    tags: ['paint'],
    mediaIds: await demo.uploadPhotos(dana, 'kitchen-cabinets'),
  });
  demo.addTask(dana, 'Caulk the shower niche', marco, 6, {
    ...bath,
    type: 'punch',
    mediaIds: await demo.uploadPhotos(dana, 'bath-tile'),
  });
  demo.addTask(dana, 'Adjust the island drawer fronts', jun, 9, { ...kitchen, type: 'punch' });
  demo.addTask(marco, 'Price the panel upgrade', dana, 2, {
    visibility: 'team',
    tags: ['electrical'],
  });
  demo.addTask(dana, 'Final electrical inspection', dana, 16, { tags: ['permit', 'electrical'] });
  demo.addTask(dana, 'Book the final clean', null, null);
}

export async function seedOakStreet(context: Context, people: People): Promise<void> {
  const { dana, marco, lena, jun, priya } = people;
  const demo = new DemoProject(
    context,
    dana,
    { name: 'Oak St Remodel', siteLabel: '418 Oak Street' },
    35,
  );
  demo.addMember(marco, 'team');
  demo.addMember(priya, 'client');
  demo.addMember(lena, 'team');
  demo.addMember(jun, 'team');

  const planSetId = await seedDocuments(demo, people);
  const welcome = await demo.addPost(
    dana,
    ['General', 'Plans'],
    'The permit is in hand and demolition starts Monday. Here is the approved plan.',
    { photos: ['house-exterior'], mediaIds: [planSetId] },
  );
  demo.addComment(priya, welcome, 'Wonderful! The side gate will be unlocked from 7.');
  demo.setTime(27);
  await demo.addPost(
    lena,
    ['Living', 'Framing'],
    'The wall between the kitchen and living room is out, and the new beam is in.',
    { photos: ['wall-framing'] },
  );
  await demo.addVersion(
    dana,
    planSetId,
    'Plan set rev C.pdf',
    await drawPlanSet('C'),
    'Island moved 6 in., new bath window',
  );
  demo.setTime(20);
  await demo.addPost(
    priya,
    ['Bath', 'Tile'],
    'For the grout we would like Warm Gray rather than white.',
  );
  await seedSelections(demo, people);
  await seedTasks(demo, people);
  await seedPunchFixes(demo, people);
  await demo.addPost(
    marco,
    ['Bath', 'Tile'],
    'Shower tile is up and the niche is set. Grout goes in tomorrow morning.',
    { photos: ['bath-tile', 'plumbing-rough-in'] },
  );
  await seedClientUpdates(demo, people);
  for (const member of Object.values(people))
    markProjectRead(demo.context, member, demo.project.id);

  demo.setTime(1);
  createInvite(demo.context, dana, demo.project.id, { email: 'arjun@example.com', role: 'client' });
  const roughIn = await demo.addPost(
    marco,
    ['Kitchen', 'Plumbing'],
    'Rough-in passed. The drain moved 2" left to clear the joist.',
    { photos: ['plumbing-rough-in'], visibility: 'team' },
  );
  demo.addComment(jun, roughIn, 'I will shift the sink base to match.');
  demo.setTime(0, 0.4);
  const mediaIds = await demo.uploadPhotos(
    dana,
    'oak-flooring',
    'countertop-quartz',
    'kitchen-cabinets',
  );
  const cabinets = await demo.addPost(
    dana,
    ['Kitchen', 'Cabinets'],
    'Cabinets are set and the backsplash is grouted. @Priya Shah stop by later?',
    {
      mediaIds: mediaIds.reverse(),
      mentionedUserIds: [priya.userId],
    },
  );
  demo.setTime(0, 0.3);
  demo.addComment(
    priya,
    cabinets,
    'They look beautiful. @Dana Reyes can the sconces sit a little higher?',
    [dana],
  );
  demo.setTime(0, 0.2);
  demo.addComment(dana, cabinets, 'Yes, we will mark the height together at 4.');
  demo.setTime(0, 0.1);
  demo.addComment(jun, cabinets, 'I will leave the boxes loose until then.');
  await seedTrades(demo, people, planSetId);
  await seedChangeOrders(demo, people);
  void seedPlanPins(demo, dana, planSetId);
}
