import { UserActions } from './userActions';

/** Two phones act on one item. The first is offline, so its write arrives after the second's. */
export class Races {
  constructor(
    private readonly phone,
    private readonly project,
    private readonly intents,
    private readonly world = phone.world,
    private readonly random = world.random,
  ) {}

  raceEdits() {
    const actionNames = ['editText', 'editAttachments', 'editAttachments', 'toggleTask'];
    const pickName = () => this.random.pickItem(actionNames);
    return this.runRace('tasks', 'true', [pickName(), pickName()]);
  }

  raceApproval() {
    return this.runRace('tasks', "options != '[]'", ['toggleTask', 'editText']);
  }

  raceAudience() {
    const collection = this.random.pickItem(['posts', 'tasks']);
    const writeName = this.random.pickItem(['createComment', 'createComment', 'editText']);
    return this.runRace(collection, "visibility = 'team'", [writeName, 'changeVisibility']);
  }

  private async runRace(collection: string, condition: string, actionNames: string[]) {
    const sql = `select id from ${collection} where project_id = ? and is_listed and ${condition} order by sequence`;
    const rowId = this.random.pickItem(this.world.server.selectValues(sql, this.project.id));
    if (!rowId) return;
    const otherPhone = this.random.pickItem(
      this.world.phones.filter(other => other !== this.phone),
    );
    const [lateName, earlyName] = this.random.isChosen(0.5)
      ? actionNames
      : actionNames.toReversed();
    const createActions = phone =>
      new UserActions(phone, this.project, this.intents, { collection, rowId });
    this.phone.setLinkState('down');
    await createActions(this.phone)[lateName]();
    otherPhone.sync.puller.openProject(this.project.id);
    await createActions(otherPhone)[earlyName]();
    this.world.scheduler.setTimeout(() => this.phone.setLinkState('up'), 2000);
  }
}
