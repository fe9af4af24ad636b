import { View } from 'react-native';

type Props = { color?: string };

/** The colour of one series, for a legend. */
export function Swatch({ color }: Props) {
  return <View className="size-2.5 rounded-full" style={{ backgroundColor: color }} />;
}
