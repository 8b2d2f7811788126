/** Gives a synchronous function the promise-returning signature of a native call. */
export function makeAsync<Arguments extends unknown[], Result>(
  operation: (...args: Arguments) => Result,
): (...args: Arguments) => Promise<Result> {
  return (...args) => Promise.resolve(operation(...args));
}
