import { router } from 'expo-router';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { useIsWide } from '@/components/ui/useIsWide';
import { OfficeContext } from '@/lib/session/useOffice';
import { useUser } from '@/lib/session/useUser';
import { SETTINGS } from './destinations';

/** The avatar that opens Profile, and the owner's gear. The sidebar has both when it shows. */
export function AccountButtons() {
  const { t } = useTranslation();
  const office = use(OfficeContext);
  const user = useUser();
  if (useIsWide() && office) return null;

  return (
    <>
      {office?.isOwner && (
        <IconButton
          icon={SETTINGS.icon}
          label={t('common.nav.settings')}
          onPress={() => router.push('/office/settings')}
        />
      )}
      <Pressable
        role="button"
        aria-label={t('common.nav.profile')}
        onPress={() => router.push('/profile')}
        className="rounded-full hover:opacity-80 active:opacity-60"
      >
        <Avatar name={user.data?.displayName ?? ''} size={44} />
      </Pressable>
    </>
  );
}
