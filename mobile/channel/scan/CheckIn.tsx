import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useOffice } from '@/lib/session/useOffice';
import type { TillEvent } from './till';
import { useTillOperation } from './useTillOperation';

type Props = { userId: string; prominent: boolean; report: (event: TillEvent) => void };

/** Counts a visit that brings no stamp and no coupon. */
export function CheckIn({ userId, prominent, report }: Props) {
  const { t } = useTranslation();
  const { id: channelId, loyalty } = useOffice().channel;
  const checkIn = useTillOperation('counter.checkIn', report, (served) => ({
    kind: 'checkedIn',
    served,
  }));

  return (
    <View className="gap-2">
      <Button
        icon={UserCheck}
        size={prominent ? 'lg' : 'md'}
        variant={prominent ? 'primary' : 'secondary'}
        label={t('scan.guest.checkIn')}
        loading={checkIn.isPending}
        onPress={() => checkIn.mutate({ channelId, userId })}
      />
      {loyalty.pointsPerVisit > 0 && (
        <Text variant="caption" tone="muted" className="text-center">
          {t('scan.guest.checkInHint', { count: loyalty.pointsPerVisit })}
        </Text>
      )}
    </View>
  );
}
