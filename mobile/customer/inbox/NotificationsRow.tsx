import { PUSHES_PER_DAY } from '@pipfold/domain/inbox/push';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { usePermission } from '@/lib/notifications/usePermission';
import { services } from '@/lib/services';
import { usePreferences } from '@/lib/session/usePreferences';

/** The switch for all pushes. Turning it on asks the phone too, where that is still needed. */
export function NotificationsRow() {
  const { t } = useTranslation();
  const { preferences, setNotifyEnabled } = usePreferences();
  const { permission, request } = usePermission();
  const isOn = preferences.notifyEnabled && permission !== 'unasked' && permission !== 'blocked';

  function state() {
    if (!services().push.available) return 'unavailable';
    if (permission === 'blocked') return 'blocked';
    return isOn ? 'on' : 'off';
  }

  function change(wanted: boolean) {
    if (wanted !== preferences.notifyEnabled) setNotifyEnabled(wanted);
    if (wanted) void request();
  }

  return (
    <SwitchRow
      icon={Bell}
      title={t('inbox.notifications.title')}
      subtitle={t(`inbox.notifications.${state()}`, { limit: PUSHES_PER_DAY })}
      value={isOn}
      onChange={change}
    />
  );
}
