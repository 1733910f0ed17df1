/**
 * Returns a function that runs `task` one at a time. Calls during a run share one further run, so
 * every call resolves or rejects with a run that started after it.
 */
export function createSingleFlight(task: () => Promise<void>): () => Promise<void> {
  let activeRun: Promise<void> | undefined;
  let queuedRun: Promise<void> | undefined;

  function startRun(): Promise<void> {
    queuedRun = undefined;
    activeRun = task().finally(() => {
      activeRun = undefined;
    });
    return activeRun;
  }

  return () => {
    if (queuedRun) return queuedRun;
    if (!activeRun) return startRun();
    queuedRun = activeRun.then(startRun, startRun);
    return queuedRun;
  };
}
