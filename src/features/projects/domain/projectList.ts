import type { ProjectSummary } from '../../../shared/api/types';
import { foldText } from '../../../shared/format/folding';

/** A longer list has compact rows and a search field. */
export const MAX_CARD_COUNT = 5;

type ListedProject = Pick<ProjectSummary, 'name' | 'siteLabel' | 'archived'>;

/** Lists the projects whose name or site holds each word of `query`, archived ones last. */
export function listMatchingProjects<Project extends ListedProject>(
  projects: Project[],
  query: string,
): Project[] {
  const terms = foldText(query).split(/\s+/);
  return projects
    .filter(({ name, siteLabel }) => {
      const text = foldText(`${name} ${siteLabel ?? ''}`);
      return terms.every(term => text.includes(term));
    })
    .sort((first, second) => Number(first.archived) - Number(second.archived));
}
