import type { Context } from '../../src/context.js';
import { DemoProject } from './demoProject.js';
import type { People } from './people.js';
import { seedMovedWork } from './history.js';
import { seedPhotoRecord } from './photoRecord.js';
import { drawPlan } from './plans.js';
import { seedAdditionSchedule } from './schedule.js';

export async function seedHarborLane(context: Context, people: People): Promise<void> {
  const { dana, jun, lena } = people;
  const demo = new DemoProject(
    context,
    dana,
    { name: 'Harbor Lane Addition', siteLabel: '27 Harbor Lane' },
    42,
  );
  demo.addMember(jun, 'team');
  demo.addMember(lena, 'team');
  const plan = await drawPlan(
    demo.project.name,
    ['Addition plan', 'Foundation plan'],
    [
      ['Bedroom', 140, 90, 320, 360],
      ['Bath', 460, 90, 190, 180],
      ['Closet', 460, 270, 190, 180],
    ],
  );
  await demo.uploadFile(dana, 'Addition plan.pdf', plan, demo.getLabelIds(['General', 'Plans']));
  await demo.addPost(
    dana,
    ['General', 'Daily log'],
    'The slab is poured. We frame once it has cured.',
  );
  demo.setTime(6);
  await seedPhotoRecord(demo, lena);
  demo.addTask(lena, 'Framing inspection', dana, 1, { tags: ['permit'] });
  demo.addTask(dana, 'Set the roof trusses', lena, 8, { tags: ['framing'] });
  demo.addTask(dana, 'Confirm the window delivery', jun, 4);
  seedAdditionSchedule(demo, people);
  await demo.addPost(dana, ['Exterior', 'Framing'], 'Walls are up and braced. Sheathing is next.', {
    photos: ['wall-framing'],
  });
  seedMovedWork(demo, people);
}

export async function seedBirchCourt(
  context: Context,
  { dana, marco, lena }: People,
): Promise<void> {
  const demo = new DemoProject(
    context,
    dana,
    { name: 'Birch Court Deck', siteLabel: '9 Birch Court' },
    49,
  );
  demo.addMember(marco, 'team');
  demo.addMember(lena, 'team');
  const plan = await drawPlan(
    demo.project.name,
    ['Deck plan'],
    [
      ['Deck', 160, 90, 460, 280],
      ['Steps', 320, 370, 150, 100],
    ],
  );
  await demo.uploadFile(dana, 'Deck plan.pdf', plan, demo.getLabelIds(['Exterior', 'Plans']));
  demo.setTime(4);
  demo.addTask(dana, 'Set the deck footings', marco, -5, { status: 'done' });
  demo.addTask(dana, 'Stain the deck boards', lena, 21, { tags: ['exterior'] });
  demo.addTask(marco, 'Order the railing kit', dana, -2, { tags: ['exterior'] });
  const joists = await demo.addPost(
    lena,
    ['Exterior', 'Framing'],
    'Joists are hung and blocked. We are ready for decking.',
    { photos: ['deck-framing'] },
  );
  demo.addComment(marco, joists, 'The boards arrive first thing Thursday.');
}
