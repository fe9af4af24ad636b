import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { Action } from './action';
import { Button } from './Button';
import { Illustration } from './Illustration';
import { Text } from './Text';

type Props = {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: Action;
  /** For a part of a screen, not the whole. */
  compact?: boolean;
};

/** Says why there is nothing here, and what to do next. */
export function EmptyState({ icon, title, message, action, compact }: Props) {
  return (
    <View
      className={clsx(
        'w-full max-w-sm items-center self-center px-4',
        compact ? 'gap-3 py-4' : 'gap-5 py-12',
      )}
    >
      <Illustration icon={icon} scale={compact ? 0.6 : 1} />
      <View className="gap-1.5 self-stretch">
        <Text variant={compact ? 'heading' : 'title'} className="text-center">
          {title}
        </Text>
        {message ? (
          <Text variant={compact ? 'small' : 'body'} tone="muted" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && (
        <Button
          {...action}
          variant={compact ? 'tinted' : 'primary'}
          size={compact ? 'sm' : 'md'}
          className={clsx('max-w-full', compact ? 'min-w-[128px]' : 'min-w-[168px]')}
        />
      )}
    </View>
  );
}
