import { View } from 'react-native';

type Props = { share: number };

/** A bar that only illustrates the number beside it. */
export function Bar({ share }: Props) {
  return (
    <View aria-hidden className="h-2 overflow-hidden rounded-full bg-sunken">
      <View
        className="h-full rounded-full bg-accent"
        style={{ width: `${share * 100}%`, minWidth: share > 0 ? 4 : 0 }}
      />
    </View>
  );
}
