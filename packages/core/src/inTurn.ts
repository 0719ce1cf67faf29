/** Makes a function that runs work one piece at a time. A failure holds up nothing behind it. */
export function takingTurns() {
  let last: Promise<unknown> = Promise.resolve();
  return <T>(work: () => Promise<T>) => {
    const result = last.then(work);
    last = result.catch(() => {});
    return result;
  };
}

/** For work that only keeps things tidy or others informed, and whose failure costs nothing. */
export const unawaited = (work: Promise<unknown>) => {
  work.catch(() => {});
};
