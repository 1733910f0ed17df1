export type BackgroundTask = () => Promise<void>;

export interface BackgroundFetch {
  /**
   * Has the system run `task` periodically, in place of any earlier task. Resolves false when the
   * user has turned background activity off.
   */
  schedule(task: BackgroundTask): Promise<boolean>;
}
