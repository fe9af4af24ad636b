import { create } from 'zustand';

const USUAL_REM = 16;

/** A browser's `fontScale` is always 1. Its text size shows in the width of a rem. */
export const useTextScale = create<number>((set) => {
  const ruler = document.createElement('div');
  ruler.style.cssText = 'position:fixed;width:1rem';
  document.body.append(ruler);
  new ResizeObserver(() => set(ruler.offsetWidth / USUAL_REM)).observe(ruler);
  return 1;
});
