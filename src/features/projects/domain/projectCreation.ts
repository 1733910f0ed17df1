import { unwrapReply, type Api } from '../../../shared/api/client';
import { ApiError } from '../../../shared/api/errors';
import type { Project } from '../../../shared/api/types';
import type { LabelKind } from './labels';

interface ProjectCreation extends Pick<Project, 'id' | 'name' | 'timeZone'> {
  siteLabel: string;
  rooms?: string[];
  categories?: string[];
}

type Label = Project['rooms'][number];

/** Turns `labels` into `names`. A project needs a label of each kind, so one is renamed. */
async function replaceLabels(
  api: Api,
  id: string,
  kind: LabelKind,
  labels: Label[],
  names: string[],
) {
  const removedLabels = labels.filter(label => !names.includes(label.name));
  const addedNames = names.filter(name => !labels.some(label => label.name === name));
  const renamedLabel = addedNames.length > 0 ? removedLabels.shift() : undefined;
  const getParams = (label: Label) => ({ path: { id, labelId: label.id } });
  for (const label of removedLabels)
    await unwrapReply(api.DELETE('/projects/{id}/labels/{labelId}', { params: getParams(label) }));
  for (const [index, name] of addedNames.entries()) {
    await unwrapReply(
      index === 0 && renamedLabel
        ? api.PATCH('/projects/{id}/labels/{labelId}', {
            params: getParams(renamedLabel),
            body: { name },
          })
        : api.POST('/projects/{id}/labels', { params: { path: { id } }, body: { kind, name } }),
    );
  }
}

/** Gives a project that an earlier attempt created the values that the form holds now. */
async function applyCorrections(api: Api, creation: ProjectCreation): Promise<void> {
  const { id, rooms, categories, ...details } = creation;
  const project = await unwrapReply(
    api.PATCH('/projects/{id}', { params: { path: { id } }, body: details }),
  );
  if (rooms) await replaceLabels(api, id, 'room', project.rooms, rooms);
  if (categories) await replaceLabels(api, id, 'category', project.categories, categories);
}

/** Creates the project. A repetition after a lost reply updates it instead. */
export async function createProject(api: Api, creation: ProjectCreation): Promise<void> {
  try {
    await unwrapReply(api.POST('/projects', { body: creation }));
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'duplicate_id')) throw error;
    await applyCorrections(api, creation);
  }
}
