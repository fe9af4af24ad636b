import { useTranslation } from 'react-i18next';
import { toast } from '@/components/ui/toast';
import { useOperation } from '@/lib/api/useOperation';

/** Saves an automatic pip, and says whether it is now on or off. */
export function useSaveAutomation(onSaved: () => void) {
  const { t } = useTranslation();
  return useOperation('automations.save', {
    onSuccess(_, { kind, enabled }) {
      const name = t(`automations.kinds.${kind}.name`);
      toast(t(enabled ? 'automations.switchedOn' : 'automations.switchedOff', { name }), {
        tone: 'success',
      });
      onSaved();
    },
  });
}
