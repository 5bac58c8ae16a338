export type InTurn = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Runs each piece of work only when the one before it has ended. */
export function createTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return work => {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  };
}
