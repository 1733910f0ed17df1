import { getTaskDates } from '../../../src/shared/sync/changes/taskRows';

/** What a user does about dates. Like `UserActions`, it ignores roles. */
export class ScheduleActions {
  constructor(
    private readonly phone,
    private readonly project,
    private readonly random = phone.world.random,
  ) {}

  async confirmDates() {
    const tasks = await this.phone.listRows(this.project.id, 'tasks');
    const task = this.random.pickItem(tasks.filter(({ assigneeId }) => assigneeId));
    if (!task) return;
    const answer = this.random.pickItem(['confirmed', 'declined']);
    await this.enqueue('task.confirm', task.id, { answer, base: getTaskDates(task) });
  }

  addDayOff() {
    const body = { daysOff: [`2027-04-1${this.random.nextInteger(9)}`], base: { daysOff: [] } };
    return this.enqueue('calendar.update', this.project.id, body);
  }

  private enqueue(type: string, rowId: string, body) {
    return this.phone.enqueue({ type, projectId: this.project.id, rowId, body });
  }
}
