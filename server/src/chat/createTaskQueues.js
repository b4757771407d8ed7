/**
 * Returns enqueueTask(key, runTask), which runs the tasks of one key one after
 * another and resolves or rejects as its own task does.
 */
export function createTaskQueues() {
  const lastTasks = new Map();

  return async function enqueueTask(key, runTask) {
    const previousTask = lastTasks.get(key) ?? Promise.resolve();
    const task = previousTask.then(runTask, runTask);
    lastTasks.set(key, task);
    try {
      return await task;
    } finally {
      if (lastTasks.get(key) === task) {
        lastTasks.delete(key);
      }
    }
  };
}
