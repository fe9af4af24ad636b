import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Action } from './action';
import { Button } from './Button';
import { Text } from './Text';

type Props = {
  title: string;
  hint?: string;
  action?: Action;
  children?: ReactNode;
  className?: string;
};

/** A titled part of a screen. */
export function Section({ title, hint, action, children, className }: Props) {
  return (
    <View className={clsx('gap-3', className)}>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          {hint ? (
            <Text variant="small" tone="muted">
              {hint}
            </Text>
          ) : null}
        </View>
        {action && <Button {...action} variant="ghost" size="sm" className="-my-2.5 -me-3.5" />}
      </View>
      {children}
    </View>
  );
}
