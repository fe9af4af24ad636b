import { clsx } from 'clsx';
import { Text, View } from 'react-native';
import { useAxisTextStyle } from './AxisLabels';

const LINE_BOX = 32;

type Props = { labels: string[]; height: number; labelWidth: number };

/** A plot's rules from the bottom up, each with its number. */
export function Scale({ labels, height, labelWidth }: Props) {
  const text = useAxisTextStyle();
  return labels.map((label, index) => (
    <View
      key={label}
      className="absolute inset-x-0 flex-row items-center"
      style={{ height: LINE_BOX, top: height * (1 - index / (labels.length - 1)) - LINE_BOX / 2 }}
    >
      <Text className="pe-2 text-right" style={[text, { width: labelWidth }]}>
        {label}
      </Text>
      <View className={clsx('h-px flex-1', index === 0 ? 'bg-outline' : 'bg-line')} />
    </View>
  ));
}
