import { View } from 'react-native';
import { initialOf } from './initialOf';
import { Text } from './Text';

type Props = { name: string; size?: number };

/** A person's initial on a disc. */
export function Avatar({ name, size = 40 }: Props) {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-accent-tint"
      style={{ width: size, height: size }}
    >
      <Text
        tone="accent"
        weight="semibold"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}
      >
        {initialOf(name)}
      </Text>
    </View>
  );
}
