const GIVE_UP_MS = 15_000;

/** For a file of the app's own: one that has not come by then counts as one that will not. */
export const inTime = <T>(reading: Promise<T>): Promise<T> =>
  new Promise((done, failed) => {
    const timer = setTimeout(() => failed(new Error('A file did not come')), GIVE_UP_MS);
    reading.then(done, failed).finally(() => clearTimeout(timer));
  });
