import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { projects } from '../../database/tables/projects.js';

export function getProjectName({ database }: Context, projectId: string): string {
  return database.select().from(projects).where(eq(projects.id, projectId)).get()!.name;
}
