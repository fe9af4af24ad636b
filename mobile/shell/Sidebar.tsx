import { clsx } from 'clsx';
import { router, usePathname, useSegments } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Wordmark } from '@/components/Brand';
import { ChannelLogo } from '@/components/ChannelLogo';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useOffice } from '@/lib/session/useOffice';
import { useUser } from '@/lib/session/useUser';
import { OFFICE_TABS, SETTINGS } from './destinations';

/** The back office's navigation. */
export function Sidebar() {
  const { t } = useTranslation();
  const { channel, isOwner } = useOffice();
  const userName = useUser().data?.displayName ?? '';
  const pathname = usePathname();
  const segments: string[] = useSegments();
  const entries = isOwner ? [...OFFICE_TABS.owner, SETTINGS] : OFFICE_TABS.staff;

  const open = (route: string) => {
    // Pushed screens are closed on the way, so that an unsaved editor gets to ask.
    if (segments.includes('(tabs)')) router.navigate(`/office/${route}`);
    else router.dismissTo(`/office/${route}`);
  };

  return (
    <SafeAreaView
      role="navigation"
      aria-label={t('common.nav.label')}
      edges={['top', 'bottom', 'left']}
      className="w-[16rem] max-w-[30%] border-e border-line bg-surface"
    >
      <ScrollView contentContainerClassName="grow gap-5 px-3 pb-3 pt-8">
        <View className="px-3">
          <Wordmark size={30} />
        </View>
        <View className="flex-row items-center gap-3 rounded-panel border border-line bg-page p-3">
          <ChannelLogo channel={channel} size={36} />
          <View className="flex-1">
            <Text variant="label" weight="semibold" numberOfLines={2}>
              {channel.name}
            </Text>
            <Text variant="caption" tone="muted">
              {t(isOwner ? 'common.role.owner' : 'common.role.staff')}
            </Text>
          </View>
        </View>
        <View role="tablist" className="grow gap-0.5">
          {entries.map(({ name, route, icon, covers }) => {
            const selected = covers.test(pathname);
            return (
              <Pressable
                key={name}
                role="tab"
                aria-selected={selected}
                onPress={() => open(route)}
                className={clsx(
                  'min-h-11 flex-row items-center gap-3 rounded-input px-3 active:opacity-70',
                  selected ? 'bg-accent-tint' : 'web:hover:bg-sunken',
                )}
              >
                <Icon icon={icon} tone={selected ? 'accent' : 'muted'} />
                <Text variant="label" tone={selected ? 'accent' : 'ink'} className="flex-1">
                  {t(`common.nav.${name}`)}
                </Text>
              </Pressable>
            );
          })}
        </View>
        <Pressable
          role="button"
          aria-label={t('common.nav.profile')}
          onPress={() => router.push('/profile')}
          className="flex-row items-center gap-3 rounded-panel p-3 hover:bg-sunken active:opacity-70"
        >
          <Avatar name={userName} size={36} />
          <View className="flex-1">
            <Text variant="label" numberOfLines={1}>
              {userName}
            </Text>
            <Text variant="caption" tone="muted">
              {t('common.nav.switchMode')}
            </Text>
          </View>
        </Pressable>
      </ScrollView>
    </SafeAreaView>
  );
}
