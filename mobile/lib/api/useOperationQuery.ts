import type { InputOf, OperationName } from '@pipfold/domain/operations';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { queryKeys } from '../data/queryKeys';
import { useIsInView } from '../inView';
import { callOperation } from './callOperation';

interface Options {
  /** Shows the last answer while the next one loads. */
  keepPrevious?: boolean;
  staleTime?: number;
  refetchInterval?: number | false;
}

/** A TanStack query for an operation that only reads. It waits while `input` is null. */
export function useOperationQuery<Name extends OperationName>(
  name: Name,
  input: InputOf<Name> | null,
  { keepPrevious, ...options }: Options = {},
) {
  return useQuery({
    ...options,
    queryKey: queryKeys.operation(name, input),
    queryFn: input ? () => callOperation(name, input) : skipToken,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    subscribed: useIsInView(),
  });
}
