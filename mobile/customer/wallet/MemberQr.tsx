import { memberQr } from '@pipfold/domain/counter/qr';
import { useTranslation } from 'react-i18next';
import { QrCode } from '@/components/ui/QrCode';
import { useFullBrightness } from '@/lib/platform/useFullBrightness';

type Props = { memberCode: string; size: number };

/** The user's code for the till, on a fully lit screen. */
export function MemberQr({ memberCode, size }: Props) {
  const { t } = useTranslation();
  useFullBrightness();
  return <QrCode value={memberQr(memberCode)} label={t('wallet.code.qr')} size={size} />;
}
