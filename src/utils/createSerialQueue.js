/** Returns `enqueue(task)`, which runs each task after the previous one has settled. */
export const createSerialQueue = () => {
  let lastTask = Promise.resolve();
  return task => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
};
