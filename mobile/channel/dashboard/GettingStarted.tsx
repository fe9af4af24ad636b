import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Stamp from 'lucide-react-native/icons/stamp';
import Ticket from 'lucide-react-native/icons/ticket';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { useOffice } from '@/lib/session/useOffice';
import { newCampaignHref } from '../campaigns/hrefs';
import { useHasPublished } from './queries';

type Props = { hasMembers: boolean };

/** A new channel's first steps. It goes away once all are done. */
export function GettingStarted({ hasMembers }: Props) {
  const { t } = useTranslation();
  const { logoUrl } = useOffice().channel;
  const steps = [
    { name: 'logo', icon: ImagePlus, href: '/office/settings/profile', done: logoUrl !== null },
    {
      name: 'stampCard',
      icon: Stamp,
      href: newCampaignHref('stampCard'),
      done: useHasPublished('stampCards'),
    },
    { name: 'invite', icon: UserPlus, href: '/office/invite', done: hasMembers },
    {
      name: 'coupon',
      icon: Ticket,
      href: newCampaignHref('coupon'),
      done: useHasPublished('coupons'),
    },
    { name: 'pip', icon: Megaphone, href: newCampaignHref('pip'), done: useHasPublished('pips') },
  ] as const;
  const progress = { done: steps.filter(({ done }) => done).length, total: steps.length };
  // A step that is still loading does not count as open, or the list would flash by on each start.
  if (steps.every(({ done }) => done !== false)) return null;

  return (
    <RowGroup>
      <View className="gap-3 p-4">
        <View className="gap-1">
          <Text variant="title" role="heading" aria-level={2}>
            {t('dashboard.start.title')}
          </Text>
          <Text variant="small" tone="muted">
            {progress.done > 0
              ? t('dashboard.start.progress', progress)
              : t('dashboard.start.message')}
          </Text>
        </View>
        <ProgressBar
          label={t('dashboard.start.progress', progress)}
          value={progress.done / progress.total}
        />
      </View>
      {steps.map(({ name, icon, href, done }) => (
        <ListRow
          key={name}
          leading={<IconDisc icon={done ? Check : icon} tone={done ? 'success' : 'accent'} />}
          title={t(`dashboard.start.${name}.title`)}
          subtitle={done ? undefined : t(`dashboard.start.${name}.hint`)}
          trailing={done ? <Badge tone="success" label={t('common.done')} /> : undefined}
          onPress={done ? undefined : () => router.push(href)}
        />
      ))}
    </RowGroup>
  );
}
