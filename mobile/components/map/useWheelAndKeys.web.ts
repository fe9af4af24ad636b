import { useEffect, useEffectEvent, useRef } from 'react';
import { dragged, zoomed, type Camera } from './camera';
import type { MoveCamera } from './useWheelAndKeys';

const KEY_STEP = 60;
// A pinch on a touchpad arrives as a wheel with the control key, in far smaller amounts.
const WHEEL_PER_ZOOM = { wheel: 250, pinch: 60 };

const KEYS: Record<string, (camera: Camera) => Camera> = {
  ArrowLeft: (camera) => dragged(camera, [KEY_STEP, 0]),
  ArrowRight: (camera) => dragged(camera, [-KEY_STEP, 0]),
  ArrowUp: (camera) => dragged(camera, [0, KEY_STEP]),
  ArrowDown: (camera) => dragged(camera, [0, -KEY_STEP]),
  '+': (camera) => zoomed(camera, 1),
  '-': (camera) => zoomed(camera, -1),
};

/** A ref for the map's element, which lets the wheel zoom it and the keyboard move it. */
export function useWheelAndKeys(move: MoveCamera | undefined) {
  const ref = useRef<HTMLElement>(null);

  const onWheel = useEffectEvent((event: WheelEvent, { left, top }: DOMRect) => {
    if (!move) return;
    event.preventDefault();
    const steps = -event.deltaY / WHEEL_PER_ZOOM[event.ctrlKey ? 'pinch' : 'wheel'];
    move((camera) => zoomed(camera, steps, [event.clientX - left, event.clientY - top]));
  });

  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const change = KEYS[event.key];
    if (!move || !change || event.ctrlKey || event.metaKey || event.altKey) return;
    event.preventDefault();
    move(change);
  });

  useEffect(() => {
    const map = ref.current;
    const listening = new AbortController();
    // React's own wheel listener is passive, and could not keep the page from scrolling.
    const options = { passive: false, signal: listening.signal };
    map?.addEventListener('wheel', (event) => onWheel(event, map.getBoundingClientRect()), options);
    map?.addEventListener('keydown', (event) => onKey(event), options);
    return () => listening.abort();
  }, []);

  return ref;
}
