import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { errorText } from '@/lib/api/errorText';
import { signOut } from '@/lib/session/signInOut';

/** Signs out, after asking. */
export function SignOutRow() {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const { mutate, isPending, error } = useMutation({ mutationFn: signOut });

  return (
    <>
      <ListRow icon={LogOut} title={t('account.signOut.action')} onPress={() => setAsking(true)} />
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        icon={LogOut}
        title={t('account.signOut.title')}
        message={t('account.signOut.message')}
        confirmLabel={t('account.signOut.action')}
        loading={isPending}
        error={error && errorText(error)}
        onConfirm={() => mutate()}
      />
    </>
  );
}
