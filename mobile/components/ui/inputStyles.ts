import { clsx } from 'clsx';

type State = { focused?: boolean; error?: string };

/** The box round anything that can be typed in or picked from. */
export const inputBox = ({ focused, error }: State) =>
  clsx('min-h-12 rounded-input border bg-surface', {
    'border-danger': error,
    // The accent is too near the error's red to mark the focus.
    'border-ink': !error && focused,
    'border-outline': !error && !focused,
    'web:outline web:outline-[3px] web:outline-line': focused,
  });

export const INPUT_TEXT = 'min-w-0 font-regular text-[1rem] text-ink';
