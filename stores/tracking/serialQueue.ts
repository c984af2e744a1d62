type Enqueue = (task: () => Promise<unknown>) => Promise<void>;

/** Returns a function that runs tasks one at a time. A task that rejects does not stop the next. */
export function createSerialQueue(): Enqueue {
  let lastTask = Promise.resolve();
  return (task) => {
    const ignoreResult = (): void => undefined;
    lastTask = lastTask.then(task).then(ignoreResult, ignoreResult);
    return lastTask;
  };
}

/** Keeps calls to the notification and live activity services in the order of the state changes. */
export const enqueueDeviceTask = createSerialQueue();
