import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Animated, Platform, type ViewStyle } from 'react-native';
import { useReducedMotion } from './useReducedMotion';

type Props = { value: number; style?: ViewStyle; children: ReactNode };

/** Lands its content with a small bounce each time `value` rises, but not when first drawn. */
export function Pop({ value, style, children }: Props) {
  const reducedMotion = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(1));
  const previous = useRef(value);

  useEffect(() => {
    const rose = value > previous.current;
    previous.current = value;
    if (!rose || reducedMotion) return;
    scale.setValue(1.5);
    Animated.spring(scale, {
      toValue: 1,
      friction: 5,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [value, reducedMotion, scale]);

  return <Animated.View style={[style, { transform: [{ scale }] }]}>{children}</Animated.View>;
}
