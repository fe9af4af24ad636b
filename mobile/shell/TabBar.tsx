import { clsx } from 'clsx';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Tab } from './destinations';

const LARGEST_BADGE = 9;

export type TabControls = { current?: string; onOpen?: (route: string) => void };

export const controlsOf = ({ state, navigation }: BottomTabBarProps): TabControls => ({
  current: state.routes[state.index]?.name,
  onOpen(route) {
    const target = state.routes.find(({ name }) => name === route)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(route);
  },
});

type Props = TabControls & {
  tabs: readonly Tab[];
  unread?: Partial<Record<Tab['name'], number>>;
};

/** The bar of tabs at the foot of the screen, for customers, owners and staff alike. */
export function TabBar({ tabs, unread, current, onOpen }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View
      role="navigation"
      aria-label={t('common.nav.label')}
      className="border-t border-line bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" className="w-full max-w-narrow flex-row self-center">
        {tabs.map(({ name, route, icon }) => {
          const selected = route === current;
          const tone = selected ? 'accent' : 'muted';
          const label = t(`common.nav.${name}`);
          const count = unread?.[name] ?? 0;
          return (
            <Pressable
              key={name}
              role="tab"
              aria-selected={selected}
              aria-label={count > 0 ? t('common.nav.unread', { name: label, count }) : label}
              onPress={() => onOpen?.(route)}
              className="flex-1 items-center gap-[2px] py-[7px] active:opacity-60"
            >
              <View
                className={clsx(
                  'h-[30px] w-[54px] items-center justify-center rounded-full',
                  selected ? 'bg-accent-tint' : 'bg-surface',
                )}
              >
                <Icon icon={icon} size={21} tone={tone} strokeWidth={selected ? 1.9 : 1.5} />
                {count > 0 && (
                  <View className="absolute -top-[3px] start-[31px] min-w-[20px] items-center rounded-full border-2 border-surface bg-accent px-[4px]">
                    <Text variant="tab" tone="on-accent" allowFontScaling={false}>
                      {count > LARGEST_BADGE ? `${LARGEST_BADGE}+` : count}
                    </Text>
                  </View>
                )}
              </View>
              <Text variant="tab" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
