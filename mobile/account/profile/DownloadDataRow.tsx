import type { User } from '@pipfold/domain/account/model';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { Spinner } from '@/components/ui/Spinner';
import { toast } from '@/components/ui/toast';
import { errorText } from '@/lib/api/errorText';
import { readWhole } from '@/lib/data/readWhole';
import { saveFile } from '@/lib/platform/saveFile';

type Props = { user: User };

const OWN_COLLECTIONS = [
  'memberships',
  'couponInstances',
  'stampProgress',
  'activity',
  'notifications',
  'grants',
  'staffRoles',
] as const;

// The file may be passed on, so it leaves out the two values that act for the account.
async function download({ memberCode, pushToken, ...profile }: User) {
  const parts = await Promise.all(
    OWN_COLLECTIONS.map(
      async (name) => [name, await readWhole(name, [['userId', '==', profile.id]])] as const,
    ),
  );
  const text = JSON.stringify({ profile, ...Object.fromEntries(parts) }, null, 2);
  await saveFile({ name: 'pipfold-my-data.json', mimeType: 'application/json', text });
}

/** Saves all that the account holds as one JSON file. */
export function DownloadDataRow({ user }: Props) {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({
    mutationFn: download,
    onError: (error) => toast(errorText(error), { tone: 'danger' }),
  });

  return (
    <ListRow
      icon={Download}
      title={t('account.profile.download')}
      trailing={isPending ? <Spinner /> : undefined}
      disabled={isPending}
      onPress={() => mutate(user)}
    />
  );
}
