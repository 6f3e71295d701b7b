import { noop } from 'es-toolkit';

export type TaskRunner = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Makes a runner that starts each task when the one before it has ended, well or badly. */
export function inTurn(): TaskRunner {
  let last: Promise<unknown> = Promise.resolve();
  return task => {
    const result = last.then(task);
    last = result.catch(noop);
    return result;
  };
}
