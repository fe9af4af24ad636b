import type { InputOf, OperationName } from '@pipfold/domain/operations';
import { useState } from 'react';
import { errorText } from './errorText';
import { useOperation } from './useOperation';

/** An operation that waits for a yes. Spread `sheet` onto a `ConfirmSheet`, which `ask` opens. */
export function useConfirmedOperation<Name extends OperationName>(
  name: Name,
  input: InputOf<Name>,
  onDone?: () => void,
) {
  const [open, setOpen] = useState(false);
  const { mutate, reset, isPending, error } = useOperation(name, {
    onSuccess() {
      setOpen(false);
      onDone?.();
    },
  });

  return {
    ask: () => {
      if (error) reset();
      setOpen(true);
    },
    sheet: {
      open,
      onClose: () => setOpen(false),
      onConfirm: () => mutate(input),
      loading: isPending,
      error: error && errorText(error),
    },
  };
}
