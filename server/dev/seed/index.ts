import { DAY_MS, getTimestamp, type Context } from '../../src/context.js';
import { users } from '../../src/database/tables/auth.js';
import { markNotificationsRead } from '../../src/modules/notifications/service.js';
import { seedOakStreet } from './oakStreet.js';
import { seedBirchCourt, seedHarborLane } from './otherProjects.js';
import { createPeople } from './people.js';

/** Fills an empty database with three projects. A database with any account is left unchanged. */
export async function seedDemoData(context: Context): Promise<void> {
  if (context.database.select().from(users).get()) return;
  const people = await createPeople(context);
  for (const seedProject of [seedBirchCourt, seedHarborLane, seedOakStreet])
    await seedProject(context, people);
  const createdUntil = getTimestamp(context, -DAY_MS);
  for (const person of Object.values(people))
    markNotificationsRead(context, person, { createdUntil });
}
