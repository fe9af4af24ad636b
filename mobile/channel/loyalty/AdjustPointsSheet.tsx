import { adjustmentForm, LOYALTY_LIMITS, pointsChange } from '@pipfold/domain/loyalty/forms';
import type { Member } from '@pipfold/domain/members/model';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { Segmented } from '@/components/ui/Segmented';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { toast } from '@/components/ui/toast';
import { errorText } from '@/lib/api/errorText';
import { useOperation } from '@/lib/api/useOperation';
import { useZodForm } from '@/lib/forms/useZodForm';

type Props = { member: Member; open: boolean; onClose: () => void };

/** Adds or deducts a member's points, with a reason that they will see. Closing keeps what was typed. */
export function AdjustPointsSheet({ member, open, onClose }: Props) {
  const { t } = useTranslation();
  const { channelId, userId } = member;
  const { control, handleSubmit, reset } = useZodForm(adjustmentForm, {
    direction: 'add',
    points: 10,
    reason: '',
  });
  const [direction, points] = useWatch({ control, name: ['direction', 'points'] });
  const balance = member.points + pointsChange({ direction, points });

  const adjust = useOperation('counter.adjustPoints', {
    onSuccess() {
      onClose();
      reset();
      toast(t('loyalty.adjust.done'));
    },
  });
  const submit = () => void handleSubmit((form) => adjust.mutate({ ...form, channelId, userId }))();

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={t('loyalty.adjust.title')}
      footer={
        <Button
          className="flex-1"
          label={t('common.save')}
          disabled={balance < 0}
          loading={adjust.isPending}
          onPress={submit}
        />
      }
    >
      <FormField control={control} name="direction">
        {(field) => (
          <Segmented<typeof direction>
            {...field}
            label={t('loyalty.adjust.direction')}
            options={[
              { value: 'add', label: t('loyalty.adjust.add'), icon: Plus },
              { value: 'deduct', label: t('loyalty.adjust.deduct'), icon: Minus },
            ]}
          />
        )}
      </FormField>
      <FormField control={control} name="points">
        {(field) => (
          <Stepper
            {...field}
            label={t('loyalty.adjust.points')}
            hint={t('loyalty.adjust.balance', { from: member.points, to: balance })}
            error={balance < 0 ? t('refusals.notEnoughPoints') : field.error}
            min={1}
            max={LOYALTY_LIMITS.adjustment}
          />
        )}
      </FormField>
      <FormTextField
        control={control}
        name="reason"
        label={t('loyalty.adjust.reason')}
        hint={t('loyalty.adjust.reasonHint', { name: member.displayName })}
        maxLength={LOYALTY_LIMITS.reasonLength}
      />
      {adjust.error && <Notice tone="danger" message={errorText(adjust.error)} />}
    </Sheet>
  );
}
