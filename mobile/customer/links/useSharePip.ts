import type { Pip } from '@pipfold/domain/pips/model';
import { toast } from '@/components/ui/toast';
import { errorText } from '@/lib/api/errorText';
import { useOperation } from '@/lib/api/useOperation';
import { shareLink } from '@/lib/platform/shareLink';

/** Opens the share sheet with a pip's link, and counts the share unless the sheet is dismissed. */
export function useSharePip({ id: pipId, title }: Pick<Pip, 'id' | 'title'>) {
  const count = useOperation('links.countShare', { refreshes: false });
  const link = useOperation('links.forPip', {
    refreshes: false,
    async onSuccess({ url }) {
      if (await shareLink({ url, title })) count.mutate({ pipId });
    },
    onError: (error) => toast(errorText(error), { tone: 'danger' }),
  });
  return { share: () => link.mutate({ pipId }), isPending: link.isPending };
}
