import { Children, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTextScale } from './useTextScale';

type Props = {
  minItemWidth: number;
  maxColumns?: number;
  gap?: number;
  children: ReactNode;
  className?: string;
};

/** Equal columns, as many as fit. Larger text makes them fewer. */
export function Grid({
  minItemWidth,
  maxColumns = Infinity,
  gap = 12,
  children,
  className,
}: Props) {
  const textScale = useTextScale();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const fitting = Math.floor((width + gap) / (minItemWidth * textScale + gap));
  const columns = Math.max(1, Math.min(fitting, maxColumns));

  return (
    // A screen that is covered by another measures 0 in a browser.
    <View
      className={className}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <View className="flex-row flex-wrap" style={{ margin: -gap / 2 }}>
        {Children.map(children, (item) =>
          item ? (
            <View style={{ width: `${Math.floor(10_000 / columns) / 100}%`, padding: gap / 2 }}>
              {item}
            </View>
          ) : null,
        )}
      </View>
    </View>
  );
}
