import { Children, isValidElement, useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { useIsWide } from './useIsWide';

type Props = { wrap?: boolean; children: ReactNode };

const isSelected = (chip: ReactNode) =>
  isValidElement<{ selected?: boolean }>(chip) && chip.props.selected;

/** Chips that scroll sideways from edge to edge, or wrap. A mouse cannot swipe, so wide rows wrap. */
export function ChipRow({ wrap, children }: Props) {
  const isWide = useIsWide();
  const window = useWindowDimensions();
  const row = useRef<ScrollView>(null);
  if (wrap || isWide)
    return <View className="flex-row flex-wrap items-center gap-x-2">{children}</View>;

  // A link can open a screen with a filter on that lies past the edge.
  function reveal({ nativeEvent }: LayoutChangeEvent) {
    const { x, width } = nativeEvent.layout;
    if (x + width <= window.width) return;
    row.current?.scrollTo({ x: x + (width - window.width) / 2, animated: false });
  }

  return (
    <ScrollView
      ref={row}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="items-center gap-2 px-4"
    >
      {Children.map(children, (chip) =>
        chip ? <View onLayout={isSelected(chip) ? reveal : undefined}>{chip}</View> : null,
      )}
    </ScrollView>
  );
}
