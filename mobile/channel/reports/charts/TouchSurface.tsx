import { View, type GestureResponderEvent } from 'react-native';

export type Point = { x: number; y: number };

type Props = { onPoint: (point: Point | null) => void };

/** Lies over a chart and says where the finger or the mouse is. Scrolling still takes over. */
export function TouchSurface({ onPoint }: Props) {
  const follow = ({ nativeEvent }: GestureResponderEvent) =>
    onPoint({ x: nativeEvent.locationX, y: nativeEvent.locationY });

  return (
    <View
      className="absolute inset-0"
      onStartShouldSetResponder={() => true}
      onResponderGrant={follow}
      onResponderMove={follow}
      onPointerMove={({ nativeEvent }) =>
        onPoint({ x: nativeEvent.offsetX, y: nativeEvent.offsetY })
      }
      // A finger hides what it touches, so its values stay when it lifts.
      onPointerLeave={({ nativeEvent }) => nativeEvent.pointerType === 'mouse' && onPoint(null)}
    />
  );
}
