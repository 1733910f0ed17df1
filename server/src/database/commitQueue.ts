import { runTransaction, type Database } from './database.js';

interface Entry {
  /** Runs the write and returns the callback that reports its result. */
  apply(): () => void;
  reject(error: unknown): void;
}

/**
 * Lets the writes that arrive in one turn of the event loop share a commit, because a durable commit
 * costs more than a write. The shared transaction opens and commits within one synchronous call, so
 * nothing outside it can read uncommitted rows.
 */
export class CommitQueue {
  private readonly entries: Entry[] = [];
  /** Defined while the shared transaction is open. */
  private deferredCallbacks?: (() => void)[];

  constructor(private readonly database: Database) {}

  /**
   * Runs the synchronous `write` in the next shared transaction, and settles after the commit.
   * A `runWrite` inside it is a savepoint, so its failure leaves the other writes in place.
   */
  enqueue<Result>(write: () => Result): Promise<Result> {
    return new Promise((resolve, reject) => {
      if (this.entries.length === 0) setImmediate(() => this.commitEntries());
      const apply = () => {
        const result = write();
        return () => resolve(result);
      };
      this.entries.push({ apply, reject });
    });
  }

  /** Runs `callback` after the shared commit, or at once outside a shared transaction. */
  runAfterCommit(callback: () => void): void {
    if (this.deferredCallbacks) this.deferredCallbacks.push(callback);
    else callback();
  }

  private applyEntry(entry: Entry): () => void {
    try {
      return entry.apply();
    } catch (error) {
      // A full disk or an I/O error can make SQLite roll back the whole transaction.
      if (!this.database.$client.inTransaction) throw error;
      return () => entry.reject(error);
    }
  }

  private commitEntries(): void {
    const entries = this.entries.splice(0);
    const callbacks: (() => void)[] = [];
    try {
      this.deferredCallbacks = callbacks;
      const reporters = runTransaction(this.database, () =>
        entries.map(entry => this.applyEntry(entry)),
      );
      this.deferredCallbacks = undefined;
      for (const callback of [...callbacks, ...reporters]) callback();
    } catch (error) {
      this.deferredCallbacks = undefined;
      for (const entry of entries) entry.reject(error);
    }
  }
}
