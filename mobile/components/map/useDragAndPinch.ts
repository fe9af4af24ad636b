import type { Point } from '@pipfold/domain/places/geo';
import { useRef, useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import { dragged, zoomed, type Camera } from './camera';

// In pixels. A finger that moves less than this is tapping.
const SLOP = 5;

/** Where the fingers hold the map, and how far apart they are. One finger has no spread. */
type Grip = { at: Point; spread: number };

function gripOf({ nativeEvent }: GestureResponderEvent): Grip {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    at: [(first.pageX + second.pageX) / 2, (first.pageY + second.pageY) / 2],
    spread: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

const travel = (from: Grip, to: Grip): Point => [to.at[0] - from.at[0], to.at[1] - from.at[1]];

/** Props that let fingers or a mouse move a map. Taps pass through to its markers. */
export function useDragAndPinch(
  jump: (change: (camera: Camera) => Camera) => Camera,
  onMove: ((camera: Camera) => void) | undefined,
) {
  const grip = useRef<Grip>({ at: [0, 0], spread: 0 });
  const [isHeld, setHeld] = useState(false);

  function takeGrip(event: GestureResponderEvent) {
    grip.current = gripOf(event);
  }

  function letGo() {
    setHeld(false);
    onMove?.(jump((camera) => camera));
  }

  const handlers: ViewProps = {
    onStartShouldSetResponderCapture(event) {
      takeGrip(event);
      return false;
    },
    onMoveShouldSetResponderCapture: (event) =>
      event.nativeEvent.touches.length > 1 ||
      Math.hypot(...travel(grip.current, gripOf(event))) > SLOP,
    onResponderGrant() {
      setHeld(true);
      // On Android this keeps a scroll view round the map from taking the gesture.
      return true;
    },
    onResponderStart: takeGrip,
    onResponderEnd: takeGrip,
    onResponderMove(event) {
      const [from, to] = [grip.current, gripOf(event)];
      const steps = from.spread && to.spread ? Math.log2(to.spread / from.spread) : 0;
      grip.current = to;
      jump((camera) => zoomed(dragged(camera, travel(from, to)), steps));
    },
    onResponderTerminationRequest: () => false,
    onResponderRelease: letGo,
    onResponderTerminate: letGo,
  };

  return { isHeld, handlers: onMove && handlers };
}
