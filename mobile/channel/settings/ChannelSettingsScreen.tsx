import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import QrCode from 'lucide-react-native/icons/qr-code';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Store from 'lucide-react-native/icons/store';
import Tags from 'lucide-react-native/icons/tags';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ShopLocation } from '@/components/map/ShopLocation';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useIsWide } from '@/components/ui/useIsWide';
import { useOffice } from '@/lib/session/useOffice';
import { SampleCard } from './SampleCard';

const GROUPS = [
  {
    name: 'shop',
    pages: [
      { name: 'profile', icon: Store, href: '/office/settings/profile' },
      { name: 'staff', icon: Users, href: '/office/settings/staff' },
    ],
  },
  {
    name: 'members',
    pages: [
      { name: 'loyalty', icon: Sparkles, href: '/office/settings/loyalty' },
      { name: 'invite', icon: QrCode, href: '/office/invite' },
      { name: 'tags', icon: Tags, href: '/office/tags' },
    ],
  },
] as const;

/** The channel as customers see it, and the way to each of its settings. */
export function ChannelSettingsScreen() {
  const { t } = useTranslation();
  const { channel } = useOffice();
  const isWide = useIsWide();

  const viewPage = (
    <Button
      label={t('channel.settings.viewPage')}
      icon={Eye}
      variant="secondary"
      size="sm"
      onPress={() => router.push(`/channel/${channel.id}`)}
    />
  );

  return (
    <Screen title={t('common.nav.settings')} width="wide">
      {channel.status === 'suspended' && (
        <Notice tone="warning" message={t('channel.settings.suspended')} />
      )}
      <View className={isWide ? 'flex-row-reverse items-start gap-8' : 'gap-6'}>
        <View className={isWide ? 'w-[45%] max-w-[400px] gap-3' : 'gap-3'}>
          <SampleCard shop={channel} />
          {isWide ? <ShopLocation channel={channel} action={viewPage} /> : viewPage}
        </View>
        <View className={isWide ? 'flex-1 gap-6' : 'gap-6'}>
          {GROUPS.map((group) => (
            <Section key={group.name} title={t(`channel.settings.groups.${group.name}`)}>
              <RowGroup>
                {group.pages.map(({ name, icon, href }) => (
                  <ListRow
                    key={name}
                    icon={icon}
                    title={t(`channel.settings.pages.${name}.title`)}
                    subtitle={t(`channel.settings.pages.${name}.summary`)}
                    onPress={() => router.push(href)}
                  />
                ))}
              </RowGroup>
            </Section>
          ))}
          <RowGroup>
            <ListRow
              icon={Trash}
              tone="danger"
              title={t('channel.settings.delete')}
              onPress={() => router.push('/office/settings/delete')}
            />
          </RowGroup>
        </View>
      </View>
    </Screen>
  );
}
