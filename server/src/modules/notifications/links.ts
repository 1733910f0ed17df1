import { z } from 'zod';
import type { Config } from '../../config.js';
import { idSchema } from '../../http/fields.js';
import { renderHtml } from '../../pages/layout.js';
import type { Notification } from './schemas.js';

const linkSegments = { post: 'posts', task: 'tasks', media: 'files', project: 'updates' } as const;
const itemNames = { posts: 'post', tasks: 'task', files: 'file', updates: 'weekly update' };

export const itemLinkSchema = z.object({
  projectId: idSchema,
  collection: z.enum(Object.values(linkSegments)),
  id: idSchema,
});
type ItemLink = z.infer<typeof itemLinkSchema>;

function getItemPath({ projectId, collection, id }: ItemLink): string {
  return `projects/${projectId}/${collection}/${id}`;
}

/** Returns the address of the page that opens a notification's item in the app. */
export function getItemUrl(
  config: Config,
  { projectId, refType, refId }: Pick<Notification, 'projectId' | 'refType' | 'refId'>,
): string {
  const itemPath = getItemPath({ projectId, collection: linkSegments[refType], id: refId });
  return `${config.publicUrl}/open/${itemPath}`;
}

/** The page is public, so it is built from the path alone and reveals nothing about the item. */
export function renderOpenItemPage(config: Config, link: ItemLink): string {
  return renderHtml({
    heading: `Open this ${itemNames[link.collection]} in Kingpost`,
    paragraphs: ['It is in the Kingpost app, with the rest of your project.'],
    button: { label: 'Open Kingpost', url: config.appLinkPrefix + getItemPath(link) },
    footnote: 'Nothing happens? Open this link on the phone that has Kingpost.',
  });
}
