import { DEFAULT_CALENDAR } from '../../../shared/calendar/workingDays';
import { createProjectView } from '../../projects/domain/projectView';

const members = [
  { userId: 'pro', name: 'Dana Reyes', role: 'pro' },
  { userId: 'team', name: 'Marco Ortiz', role: 'team' },
  { userId: 'client', name: 'Priya Shah', role: 'client' },
];

/** Returns a project as the member with `role` sees it. A member's id is their role. */
export function createProject(role = 'pro', settings = {}) {
  const rooms = [{ id: 'kitchen', name: 'Kitchen' }];
  return createProjectView(
    {
      id: 'oak',
      name: 'Oak St',
      currency: 'USD',
      archived: false,
      role,
      rooms,
      categories: [],
      ...DEFAULT_CALENDAR,
      ...settings,
    },
    { items: members, formerMembers: [], contacts: [] },
    role,
  );
}

export function createTask(fields = {}) {
  return {
    id: 'task',
    number: 1,
    title: 'Order the valve',
    notes: null,
    type: 'task',
    status: 'open',
    assigneeId: null,
    isAssignedToClients: false,
    startDate: null,
    dueDate: null,
    dueTime: null,
    tags: [],
    roomId: null,
    mediaIds: [],
    priceCents: null,
    addedDayCount: 0,
    options: [],
    decisions: [],
    visibility: 'everyone',
    createdBy: 'pro',
    createdAt: '2027-03-01T18:00:00.000Z',
    completedAt: null,
    isToCheck: false,
    fixCommentId: null,
    ...fields,
  };
}

export function createSelection(fields = {}) {
  const options = [
    { id: 'quartz', name: 'Quartz', detail: '+$400', mediaId: null, priceCents: null },
    { id: 'soapstone', name: 'Soapstone', detail: null, mediaId: null, priceCents: null },
  ];
  return createTask({ type: 'selection', assigneeId: 'client', options, ...fields });
}
