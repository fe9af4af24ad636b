import type { InputOf, OperationName, OutputOf } from '@pipfold/domain/operations';
import { hashKey, useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import uuid from 'react-native-uuid';
import { refreshQueries } from '../data/queryClient';
import { callOperation } from './callOperation';

interface Options<Name extends OperationName> {
  onSuccess?(output: OutputOf<Name>, input: InputOf<Name>): unknown;
  onError?(error: Error, input: InputOf<Name>): unknown;
  /** Set to false for an operation that changes nothing that a screen shows. */
  refreshes?: boolean;
}

/** A TanStack mutation for one operation. Sending the same input after a failure is a safe retry. */
export function useOperation<Name extends OperationName>(
  name: Name,
  { refreshes = true, ...callbacks }: Options<Name> = {},
) {
  const client = useQueryClient();
  const unanswered = useRef(new Map<string, string>());

  return useMutation({
    ...callbacks,
    async mutationFn(input: InputOf<Name>) {
      const request = hashKey([name, input]);
      const requestId = unanswered.current.get(request) ?? uuid.v4();
      unanswered.current.set(request, requestId);

      const output = await callOperation(name, input, requestId);
      unanswered.current.delete(request);
      if (refreshes) refreshQueries(client);
      return output;
    },
  });
}
