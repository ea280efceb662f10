import type { LocalQuery } from "./local-query";

/** A query that has data once both inputs have. `combine` returns undefined to keep loading. */
export const combineQueries = <First, Second, Result>(
  first: LocalQuery<First>,
  second: LocalQuery<Second>,
  combine: (firstData: First, secondData: Second) => Result | undefined,
): LocalQuery<Result> => ({
  data:
    first.data === undefined || second.data === undefined
      ? undefined
      : combine(first.data, second.data),
  isError: first.isError || second.isError,
  refetch: () => {
    first.refetch();
    second.refetch();
  },
});
