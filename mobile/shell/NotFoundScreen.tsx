import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

/** What an unknown address opens. */
export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.notFound.title')}>
      <EmptyState
        icon={Signpost}
        title={t('common.notFound.heading')}
        message={t('common.notFound.message')}
        action={{ label: t('common.notFound.action'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
