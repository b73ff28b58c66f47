/** Settles like `operation`, or rejects with `createError()` after `timeoutMs`. The operation continues. */
export function rejectAfterTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
  createError: () => Error,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(createError()), timeoutMs);
    operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
