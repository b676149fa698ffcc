/** Awaits `task(item)` for every item, with at most `concurrency` in progress. */
export const runConcurrently = async (items, concurrency, task) => {
  const remainingItems = [...items];
  const runWorker = async () => {
    while (remainingItems.length > 0) {
      await task(remainingItems.shift());
    }
  };
  await Promise.all(Array.from({length: concurrency}, runWorker));
};
