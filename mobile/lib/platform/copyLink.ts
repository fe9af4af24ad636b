import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';
import { toast } from '@/components/ui/toast';

/** Copies a link, says so, and resolves to whether it worked. */
export async function copyLink(url: string) {
  const copied = await setStringAsync(url);
  if (copied) toast(t('common.linkCopied'));
  else toast(t('common.linkNotCopied'), { tone: 'danger' });
  return copied;
}
