import type { Page } from '@playwright/test';

declare global {
  interface Window {
    holdUpToCamera(png: string): void;
  }
}

/** Runs in the page: its camera films a canvas, on which a picture can be held up. */
function filmCanvas() {
  const canvas = Object.assign(document.createElement('canvas'), { width: 960, height: 960 });
  const picture = new Image();
  window.holdUpToCamera = (png) => void (picture.src = png && `data:image/png;base64,${png}`);

  setInterval(() => {
    const scene = canvas.getContext('2d');
    if (!scene) return;
    // Dark, so that a code has only its own quiet zone to be found by.
    scene.fillStyle = '#2b2622';
    scene.fillRect(0, 0, canvas.width, canvas.height);
    if (picture.naturalWidth > 0) {
      scene.drawImage(
        picture,
        (canvas.width - picture.width) / 2,
        (canvas.height - picture.height) / 2,
      );
    }
  }, 200);
  navigator.mediaDevices.getUserMedia = () => Promise.resolve(canvas.captureStream());
}

/**
 * Gives a page a camera from its next navigation on. Only the lens is replaced: the app still
 * has to find and decode the code in the video.
 */
export async function attachCamera(page: Page) {
  await page.addInitScript(filmCanvas);
  const holdUp = (png: string) => page.evaluate((shown) => window.holdUpToCamera(shown), png);
  return {
    show: (screenshot: Buffer) => holdUp(screenshot.toString('base64')),
    lookAway: () => holdUp(''),
  };
}
