const roles = ['pro', 'team', 'client'];

/** What happens to a phone, the server or a project without the phone's user asking for it. */
export class Disruptions {
  constructor(
    private readonly phone,
    private readonly project,
    private readonly world = phone.world,
    private readonly random = world.random,
  ) {}

  changeLink() {
    const isUp = this.phone.linkState === 'up';
    this.phone.setLinkState(isUp ? this.random.pickItem(['down', 'down', 'stalled']) : 'up');
  }

  restartApp() {
    return this.phone.restartApp();
  }

  restartServer() {
    this.world.restartServer(this.random.nextInteger(5000));
  }

  expireAccessTokens() {
    this.world.expireAccessTokens();
  }

  takeBackup() {
    this.world.takeBackup();
  }

  restoreBackup() {
    this.world.restoreBackup(this.random.nextInteger(5000));
  }

  /** Changes the role of the phone's user, removes them, or invites them again. */
  async changeMembership() {
    const { user } = this.phone;
    const url = `/projects/${this.project.id}`;
    const role = this.random.pickItem(roles);
    if (!this.world.auditor.getRole(user, this.project.id)) {
      const invite = await this.callAsOwner('POST', `${url}/invites`, { email: user.email, role });
      const token = invite.body.url.split('/').at(-1);
      await this.world.callServer(user, 'POST', '/invites/accept', { token });
    } else if (this.random.isChosen(0.35)) {
      await this.callAsOwner('DELETE', `${url}/members/${user.id}`);
    } else {
      await this.callAsOwner('PATCH', `${url}/members/${user.id}`, { role });
    }
  }

  /** Deletes a post, task or file on another device, or restores a deleted one. */
  async deleteOrRestoreItem() {
    const table = this.random.pickItem(['posts', 'tasks', 'media']);
    const listIds = condition =>
      this.world.server.selectValues(
        `select id from ${table} where project_id = ? and ${condition} order by sequence`,
        this.project.id,
      );
    const deletedId = this.random.pickItem(listIds('deleted_at is not null'));
    if (deletedId) return this.callAsOwner('POST', `/${table}/${deletedId}/restore`);
    const id = this.random.pickItem(listIds('is_listed'));
    if (id) await this.callAsOwner('DELETE', `/${table}/${id}`);
  }

  private callAsOwner(method: string, url: string, body?) {
    return this.world.callServer(this.world.users.owner, method, url, body);
  }
}
