import type { AutomationForm } from '@pipfold/domain/automations/form';
import { INACTIVE_DAYS } from '@pipfold/domain/automations/model';
import Users from 'lucide-react-native/icons/users';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { Stepper } from '@/components/ui/Stepper';
import { useLapsedCount } from './queries';

/** How long an absence sets off win-back, and how many members that is today. */
export function AbsenceField() {
  const { t } = useTranslation();
  const { field } = useController<AutomationForm, 'inactiveDays'>({ name: 'inactiveDays' });
  const { value, onChange } = field;
  const lapsed = useLapsedCount(value);

  return (
    <View className="gap-3">
      <Stepper
        {...INACTIVE_DAYS}
        label={t('automations.form.inactiveDays')}
        value={value}
        onChange={onChange}
      />
      <Notice icon={Users} message={lapsed.text} />
    </View>
  );
}
