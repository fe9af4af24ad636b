import { REDEEM_CODE_LIFETIME } from '@pipfold/domain/coupons/model';
import { SECOND } from '@pipfold/domain/time';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { QrCode } from '@/components/ui/QrCode';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { errorText } from '@/lib/api/errorText';
import { Unreachable } from '@/lib/api/Unreachable';
import { useOnline } from '@/lib/data/useOnline';
import { useFullBrightness } from '@/lib/platform/useFullBrightness';
import { PassMessage } from './PassMessage';
import { useRedeemCode } from './useRedeemCode';

type Props = { instanceId: string };

const LARGEST_QR = 314;
/** The screen's gutter and the pass's padding, on both sides. */
const MARGINS = 76;

/** The QR that a cashier scans, with the time until it changes. */
export function RedeemCode({ instanceId }: Props) {
  const { t } = useTranslation();
  const online = useOnline();
  const { width } = useWindowDimensions();
  const { qr, timeLeft, error, refetch } = useRedeemCode(instanceId);
  const retry = { label: t('common.retry'), onPress: () => void refetch() };
  useFullBrightness();

  if (!online || (!qr && error instanceof Unreachable)) {
    return (
      <PassMessage
        icon={WifiOff}
        title={t('coupons.redeem.offline')}
        message={t('coupons.redeem.offlineHint')}
        action={online ? retry : undefined}
      />
    );
  }
  if (!qr && error) {
    return (
      <PassMessage
        icon={CircleAlert}
        tone="warning"
        title={t('coupons.redeem.failed')}
        message={errorText(error)}
        action={retry}
      />
    );
  }
  if (!qr) return <Spinner />;

  return (
    <View className="items-center gap-3">
      <QrCode
        value={qr}
        label={t('coupons.redeem.code')}
        size={Math.min(LARGEST_QR, width - MARGINS)}
      />
      <Text variant="heading" className="text-center">
        {t('coupons.redeem.show')}
      </Text>
      <View className="w-[200px]">
        <ProgressBar value={timeLeft / REDEEM_CODE_LIFETIME} label={t('coupons.redeem.timeLeft')} />
      </View>
      <Text variant="small" tone="muted" style={{ fontVariant: ['tabular-nums'] }}>
        {t('coupons.redeem.renews', { seconds: Math.round(timeLeft / SECOND) })}
      </Text>
    </View>
  );
}
