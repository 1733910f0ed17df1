import type { FilterField } from '../../../shared/filters/matching';
import type { ProjectView } from './projectView';

export function createRoomFilter(project: ProjectView): FilterField<{ roomId: string | null }> {
  return { name: 'room', label: 'Room', options: project.rooms, getOptionIds: row => [row.roomId] };
}

export function createCategoryFilter(
  project: ProjectView,
): FilterField<{ categoryId: string | null }> {
  return {
    name: 'category',
    label: 'Category',
    options: project.categories,
    getOptionIds: row => [row.categoryId],
  };
}
