import { View } from 'react-native';
import { useChartColors } from '@/lib/theme/useColors';

type Props = { series: number };

/** The colour of one series, for a legend. */
export function Swatch({ series }: Props) {
  const backgroundColor = useChartColors()[series];
  return <View className="size-2.5 rounded-full" style={{ backgroundColor }} />;
}
