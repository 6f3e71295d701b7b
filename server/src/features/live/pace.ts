/**
 * Returns a function that asks for `work`. It runs at once after a quiet spell, and otherwise
 * `interval` after its last run ended: unlike with a throttle, runs never overlap or bunch up.
 */
export function pace(interval: number, work: () => Promise<void>): () => void {
  let isWanted = false;
  let isBusy = false;

  async function runWhileWanted(): Promise<void> {
    isBusy = true;
    while (isWanted) {
      isWanted = false;
      await work();
      // A stopped server must not be kept alive by this rest.
      await new Promise(resolve => setTimeout(resolve, interval).unref());
    }
    isBusy = false;
  }

  return () => {
    isWanted = true;
    if (!isBusy) void runWhileWanted();
  };
}
