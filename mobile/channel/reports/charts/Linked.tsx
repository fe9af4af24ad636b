import { clsx } from 'clsx';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

type Props = { href?: Href; className?: string; children: ReactNode };

/** Part of a report that opens what is behind it, if anything is. */
export function Linked({ href, className, children }: Props) {
  if (!href) return <View className={className}>{children}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => router.push(href)}
      className={clsx('hover:opacity-80 active:opacity-60', className)}
    >
      {children}
    </Pressable>
  );
}
