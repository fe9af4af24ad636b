import type { Guest } from '@pipfold/domain/counter/model';
import { isRefusal } from '@pipfold/domain/refusals';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { CodeInput } from '@/components/ui/CodeInput';
import { Sheet } from '@/components/ui/Sheet';
import { errorText } from '@/lib/api/errorText';
import { useOperation } from '@/lib/api/useOperation';
import { useOffice } from '@/lib/session/useOffice';

type Props = { onClose: () => void; onFound: (guest: Guest) => void };

/** Finds a member by the number they read out, when there is no camera or their phone is dead. */
export function NumberSheet({ onClose, onFound }: Props) {
  const { t } = useTranslation();
  const channelId = useOffice().channel.id;
  const [typed, setTyped] = useState('');
  const find = useOperation('counter.findMember', {
    refreshes: false,
    onSuccess(guest) {
      onClose();
      onFound(guest);
    },
  });
  const lookUp = (memberNo: string) => find.mutate({ channelId, memberNo });

  return (
    <Sheet open onClose={onClose} title={t('scan.number.title')}>
      <CodeInput
        autoFocus
        label={t('scan.number.label')}
        hint={t('scan.number.hint')}
        value={typed}
        error={find.error ? errorText(find.error) : undefined}
        disabled={find.isPending}
        onChange={(digits) => {
          find.reset();
          setTyped(digits);
        }}
        onComplete={lookUp}
      />
      {find.error && !isRefusal(find.error) && (
        <Button label={t('common.retry')} variant="secondary" onPress={() => lookUp(typed)} />
      )}
    </Sheet>
  );
}
