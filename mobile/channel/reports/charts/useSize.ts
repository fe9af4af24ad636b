import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's size, which is 0 until it has been laid out. */
export function useSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });
  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    // A screen that is covered by another measures 0 in a browser.
    if (width > 0) setSize({ width, height });
  }
  return { ...size, onLayout };
}
