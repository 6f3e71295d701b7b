import { Semaphore } from 'es-toolkit';

type Limited = <Result>(name: string, work: () => Promise<Result>) => Promise<Result>;

/** Runs at most so many jobs of one name at once, in the order in which they came. */
export function limitByName(most: number): Limited {
  const gates = new Map<string, Semaphore>();

  return async (name, work) => {
    const gate = gates.get(name) ?? new Semaphore(most);
    gates.set(name, gate);
    await gate.acquire();
    try {
      return await work();
    } finally {
      gate.release();
      if (gate.available === most) gates.delete(name);
    }
  };
}
