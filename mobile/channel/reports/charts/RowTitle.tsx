import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import type { RowHead } from '../describe/description';

type Props = { row: RowHead };

/** A row's name, with its badge if it has one. */
export function RowTitle({ row }: Props) {
  return (
    <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
      <Text variant="label" className="max-w-full">
        {row.label}
      </Text>
      {row.badge ? <Badge label={row.badge} /> : null}
    </View>
  );
}
