import { clsx } from 'clsx';
import { View, type ViewProps } from 'react-native';

type Props = ViewProps & { padded?: boolean };

/** A surface with a hairline border. */
export function Panel({ padded = true, className, ...props }: Props) {
  return (
    <View
      className={clsx(
        'rounded-panel border border-line bg-surface',
        padded ? 'gap-3 p-4' : 'overflow-hidden',
        className,
      )}
      {...props}
    />
  );
}
