type Query = { error?: Error | null; refetch: () => Promise<unknown> };

/** For something drawn from several queries: the first failure, and a retry of all that failed. */
export function failuresOf(queries: readonly Query[]) {
  const failed = queries.filter((query) => query.error);
  return {
    error: failed[0]?.error,
    refetch: () => Promise.all(failed.map((query) => query.refetch())),
  };
}
