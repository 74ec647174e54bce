/** Returns a function that runs each task after the previous one has settled. */
export function createMutex() {
  let lastTask = Promise.resolve();
  return task => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
}
