import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { toast } from '@/components/ui/toast';
import { errorText } from '@/lib/api/errorText';
import { useOperation } from '@/lib/api/useOperation';

/** Replaces a member code that someone else may have a picture of. */
export function ResetCode() {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const reset = useOperation('account.resetCode', {
    onSuccess() {
      setAsking(false);
      toast(t('wallet.code.resetDone'));
    },
  });
  const ask = () => {
    reset.reset();
    setAsking(true);
  };

  return (
    <>
      <Button
        label={t('wallet.code.reset')}
        icon={RefreshCw}
        variant="ghost"
        size="sm"
        onPress={ask}
        className="self-center"
      />
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        icon={RefreshCw}
        title={t('wallet.code.resetTitle')}
        message={t('wallet.code.resetMessage')}
        confirmLabel={t(reset.isError ? 'common.retry' : 'wallet.code.resetConfirm')}
        onConfirm={() => reset.mutate({})}
        loading={reset.isPending}
        error={reset.error && errorText(reset.error)}
      />
    </>
  );
}
