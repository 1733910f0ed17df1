import { isDeepStrictEqual } from 'node:util';

const SELECT_ITEMS = ['posts', 'tasks', 'comments']
  .map(table => `select json_array(id, json(media_ids)) from ${table}`)
  .join(' union all ');
const SELECT_DECIDED_TASKS = `select json_object('title', title, 'status', status, 'decisions', json(decisions))
  from tasks where decisions != '[]'`;

/** Compares the server's data before and after each write. Its methods return the violations. */
export class RecordChecks {
  /** The files that each user had on screen when they edited an item, as "<user> <file>". */
  private readonly seenFiles = new Set<string>();
  /** The title that the approver had on screen, by decision id. */
  private readonly approvedTitles = new Map<string, string>();
  private snapshot;

  constructor(private readonly server) {
    this.takeSnapshot();
  }

  recordSeenFiles(user, mediaIds: string[]): void {
    for (const mediaId of mediaIds) this.seenFiles.add(`${user.id} ${mediaId}`);
  }

  recordApproval(decisionId: string, title: string): void {
    this.approvedTitles.set(decisionId, title);
  }

  takeSnapshot(): void {
    const selectJson = sql => this.server.selectValues(sql).map(text => JSON.parse(text));
    this.snapshot = {
      mediaIdsByItem: new Map(selectJson(SELECT_ITEMS)),
      decidedTasks: selectJson(SELECT_DECIDED_TASKS),
    };
  }

  checkWrite(user): string[] {
    const previous = this.snapshot;
    this.takeSnapshot();
    return [
      ...this.checkRemovedFiles(user, previous),
      ...this.checkEarlierDecisions(previous),
      ...this.checkApprovedTitles(),
    ];
  }

  private checkRemovedFiles(user, previous): string[] {
    return [...previous.mediaIdsByItem].flatMap(([itemId, mediaIds]) =>
      mediaIds
        .filter(id => !this.snapshot.mediaIdsByItem.get(itemId).includes(id))
        .filter(id => !this.seenFiles.has(`${user.id} ${id}`))
        .map(id => `${user.name} removed the file ${id} from ${itemId} without having seen it`),
    );
  }

  private checkEarlierDecisions(previous): string[] {
    const listDecisions = snapshot => snapshot.decidedTasks.flatMap(task => task.decisions);
    const decisions = listDecisions(this.snapshot);
    return listDecisions(previous)
      .filter(earlier => !decisions.some(decision => isDeepStrictEqual(decision, earlier)))
      .map(({ id }) => `The decision ${id} changed`);
  }

  /** A decision holds the title that its approver saw, and an approved task still has that title. */
  private checkApprovedTitles(): string[] {
    return this.snapshot.decidedTasks.flatMap(({ title, status, decisions }) => {
      const decision = decisions.at(-1);
      const titles = [decision.title, ...(status === 'done' ? [title] : [])];
      return titles
        .filter(other => other !== this.approvedTitles.get(decision.id))
        .map(other => `The decision ${decision.id} now stands for "${other}"`);
    });
  }
}
