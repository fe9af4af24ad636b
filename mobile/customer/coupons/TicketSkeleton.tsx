import { View } from 'react-native';
import { Skeleton } from '@/components/ui/Skeleton';

type Props = { count?: number };

/** Holds the place of tickets that are loading. */
export function TicketSkeleton({ count = 1 }: Props) {
  return (
    <View className="gap-3">
      {Array.from({ length: count }, (_, index) => (
        <Skeleton key={index} className="h-[104px]" />
      ))}
    </View>
  );
}
