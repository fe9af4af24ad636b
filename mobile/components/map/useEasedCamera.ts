import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from '../ui/useReducedMotion';
import { between, pixelsFromCenter, type Camera } from './camera';

const GLIDE_MS = 280;
// In pixels. A longer way would pass in a blur over ground that has not loaded.
const LONGEST_GLIDE = 1000;

/** The camera on screen. It glides to `target`, and `jump` moves it at once for a gesture. */
export function useEasedCamera(target: Camera) {
  const reducedMotion = useReducedMotion();
  const [shown, setShown] = useState(target);
  const latest = useRef(target);
  const frame = useRef(0);

  useEffect(() => {
    const from = latest.current;
    const glides = !reducedMotion && pixelsFromCenter(from, target.center) < LONGEST_GLIDE;
    const started = performance.now();

    frame.current = requestAnimationFrame(function step() {
      const progress = glides ? (performance.now() - started) / GLIDE_MS : 1;
      latest.current = progress < 1 ? between(from, target, 1 - (1 - progress) ** 3) : target;
      setShown(latest.current);
      if (progress < 1) frame.current = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame.current);
  }, [target, reducedMotion]);

  function jump(change: (camera: Camera) => Camera) {
    cancelAnimationFrame(frame.current);
    latest.current = change(latest.current);
    setShown(latest.current);
    return latest.current;
  }

  return { shown, jump };
}
