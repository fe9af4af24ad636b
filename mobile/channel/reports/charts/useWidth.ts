import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's width, which is 0 until it has been laid out. */
export function useWidth() {
  const [width, setWidth] = useState(0);
  // A screen that is covered by another measures 0 in a browser.
  const onLayout = ({ nativeEvent }: LayoutChangeEvent) =>
    setWidth(nativeEvent.layout.width || width);
  return { width, onLayout };
}
