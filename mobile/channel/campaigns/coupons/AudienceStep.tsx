import Globe from 'lucide-react-native/icons/globe';
import Users from 'lucide-react-native/icons/users';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AudiencePicker } from '@/channel/audiences/AudiencePicker';
import { OptionGroup } from '@/components/ui/OptionGroup';
import { OptionRow } from '@/components/ui/OptionRow';
import type { StepProps } from '../kindUi';

/** The coupon editor's third step: who may collect it. */
export function AudienceStep({ form: { control } }: StepProps<'coupon'>) {
  const { t } = useTranslation();
  const isPublic = useController({ control, name: 'isPublic' }).field;
  const { field: audience, fieldState } = useController({ control, name: 'audience' });

  function makePublic() {
    audience.onChange('all');
    isPublic.onChange(true);
  }

  return (
    <>
      <OptionGroup label={t('coupons.editor.who')}>
        <OptionRow
          icon={Users}
          title={t('coupons.editor.members')}
          subtitle={t('coupons.editor.membersHint')}
          selected={!isPublic.value}
          onPress={() => isPublic.onChange(false)}
        />
        <OptionRow
          icon={Globe}
          title={t('coupons.editor.public')}
          subtitle={t('coupons.editor.publicHint')}
          selected={isPublic.value}
          onPress={makePublic}
        />
      </OptionGroup>
      {!isPublic.value && (
        <AudiencePicker
          value={audience.value}
          onChange={audience.onChange}
          error={fieldState.error?.message}
        />
      )}
    </>
  );
}
