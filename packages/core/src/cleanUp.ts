/** Runs every step even if some fail: a camera must not stay on because a timer threw. */
export function cleanUp(...steps: (() => unknown)[]) {
  const report = (error: unknown) => console.warn('A clean-up step failed', error);
  for (const step of steps) {
    try {
      Promise.resolve(step()).catch(report);
    } catch (error) {
      report(error);
    }
  }
}
