import Ban from 'lucide-react-native/icons/ban';
import Hash from 'lucide-react-native/icons/hash';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useOnline } from '@/lib/data/useOnline';
import { useOffice } from '@/lib/session/useOffice';
import { Viewfinder } from './Viewfinder';

type Props = ComponentProps<typeof Viewfinder> & { onType: () => void };

/** The two ways to find a customer, or why neither works just now. */
export function Scanner({ onType, ...viewfinder }: Props) {
  const { t } = useTranslation();
  const online = useOnline();
  const { channel } = useOffice();

  if (!online || channel.status !== 'active') {
    const why = online ? 'suspended' : 'offline';
    return (
      <EmptyState
        icon={online ? Ban : WifiOff}
        title={t(`scan.${why}.title`)}
        message={t(`scan.${why}.message`)}
      />
    );
  }
  return (
    <>
      <Viewfinder {...viewfinder} />
      <Button icon={Hash} variant="secondary" label={t('scan.number.open')} onPress={onType} />
    </>
  );
}
