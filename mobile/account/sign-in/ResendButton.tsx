import { SIGN_IN_CODE } from '@pipfold/domain/account/model';
import { SECOND } from '@pipfold/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { toast } from '@/components/ui/toast';
import { errorText } from '@/lib/api/errorText';
import { useOperation } from '@/lib/api/useOperation';
import { useNow } from '@/lib/data/useNow';

type Props = { email: string; onSent: () => void };

/** Mails a new code, once the wait since the last one is over. */
export function ResendButton({ email, onSent }: Props) {
  const { t } = useTranslation();
  const now = useNow(SECOND);
  const [sentAt, setSentAt] = useState(now);
  const seconds = Math.ceil((sentAt + SIGN_IN_CODE.resendAfter - now) / SECOND);

  const resend = useOperation('requestCode', {
    onSuccess() {
      setSentAt(now);
      toast(t('account.code.resent'));
      onSent();
    },
  });

  return (
    <>
      {resend.error && (
        <Notice tone="danger" message={errorText(resend.error, t('account.signIn.offline'))} />
      )}
      <Button
        label={seconds > 0 ? t('account.code.resendIn', { seconds }) : t('account.code.resend')}
        variant="secondary"
        disabled={seconds > 0}
        loading={resend.isPending}
        onPress={() => resend.mutate({ email })}
      />
    </>
  );
}
