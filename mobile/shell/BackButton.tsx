import { router, usePathname } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useIsInView } from '@/lib/inView';
import { useBackButton } from '@/lib/platform/useBackButton';
import { homeOf } from './destinations';

/** The header's way back. Android's own Back does the same. */
export function BackButton() {
  const { t } = useTranslation();
  const pathname = usePathname();
  // A screen that a link opened has nothing behind it.
  const goBack = () => (router.canGoBack() ? router.back() : router.replace(homeOf(pathname)));
  useBackButton(goBack, useIsInView());

  return <IconButton icon={ArrowLeft} label={t('common.back')} onPress={goBack} />;
}
