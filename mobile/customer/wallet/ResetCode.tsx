import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { toast } from '@/components/ui/toast';
import { useConfirmedOperation } from '@/lib/api/useConfirmedOperation';

/** Replaces a member code that someone else may have a picture of. */
export function ResetCode() {
  const { t } = useTranslation();
  const reset = useConfirmedOperation('account.resetCode', {}, () =>
    toast(t('wallet.code.resetDone')),
  );

  return (
    <>
      <Button
        label={t('wallet.code.reset')}
        icon={RefreshCw}
        variant="ghost"
        size="sm"
        onPress={reset.ask}
        className="self-center"
      />
      <ConfirmSheet
        {...reset.sheet}
        icon={RefreshCw}
        title={t('wallet.code.resetTitle')}
        message={t('wallet.code.resetMessage')}
        confirmLabel={t(reset.sheet.error ? 'common.retry' : 'wallet.code.resetConfirm')}
      />
    </>
  );
}
