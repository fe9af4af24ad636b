import { PUSHES_PER_DAY } from '@pipfold/domain/inbox/push';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { Button } from '@/components/ui/Button';
import { IconDisc } from '@/components/ui/IconDisc';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { usePermission } from '@/lib/notifications/usePermission';
import { deviceStorage } from '@/lib/session/deviceStorage';
import { usePreferences } from '@/lib/session/usePreferences';

const usePrompt = create(
  persist(() => ({ answered: false }), {
    name: 'pipfold.notificationPrompt',
    storage: createJSONStorage(() => deviceStorage),
  }),
);

const dismiss = () => void usePrompt.setState({ answered: true });

type Props = { channelName?: string };

/** Says what pushes are for before the phone asks. It is shown until answered, once on each phone. */
export function NotificationPrompt({ channelName }: Props) {
  const { t } = useTranslation();
  const { answered } = usePrompt();
  const { notifyEnabled } = usePreferences().preferences;
  const { permission, request } = usePermission();
  if (answered || !notifyEnabled || permission !== 'unasked') return null;

  return (
    <Panel>
      <View className="flex-row gap-3">
        <IconDisc icon={BellRing} />
        <View className="flex-1 gap-0.5">
          <Text variant="heading">
            {channelName
              ? t('inbox.prompt.titleFor', { name: channelName })
              : t('inbox.prompt.title')}
          </Text>
          <Text variant="small" tone="muted">
            {t('inbox.prompt.message', { limit: PUSHES_PER_DAY })}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button label={t('inbox.prompt.decline')} variant="ghost" size="sm" onPress={dismiss} />
        <Button
          label={t('inbox.prompt.allow')}
          size="sm"
          onPress={() => void request().then(dismiss)}
        />
      </View>
    </Panel>
  );
}
