import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Panel } from './Panel';

type Props = { children: ReactNode; className?: string };

/** A panel of rows with a hairline between each two. */
export function RowGroup({ children, className }: Props) {
  return (
    <Panel padded={false} className={className}>
      {/* Every row has a line above it, and the panel clips the first. */}
      <View className="-mt-px">
        {Children.map(children, (row) =>
          row ? <View className="border-t border-line">{row}</View> : null,
        )}
      </View>
    </Panel>
  );
}
