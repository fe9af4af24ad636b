import { LOYALTY_LIMITS, loyaltyForm } from '@pipfold/domain/loyalty/forms';
import Medal from 'lucide-react-native/icons/medal';
import Crown from 'lucide-react-native/icons/crown';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { OptionalNumber } from '@/components/ui/OptionalNumber';
import { Panel } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Stepper } from '@/components/ui/Stepper';
import { toast } from '@/components/ui/toast';
import { UnsavedGuard } from '@/components/ui/UnsavedGuard';
import { errorText } from '@/lib/api/errorText';
import { useOperation } from '@/lib/api/useOperation';
import { useZodForm } from '@/lib/forms/useZodForm';
import { useOffice } from '@/lib/session/useOffice';

const THRESHOLDS = [
  { name: 'silverAt', tier: 'silver', icon: Medal, suggested: 100 },
  { name: 'goldAt', tier: 'gold', icon: Crown, suggested: 300 },
] as const;

/** What a visit earns, and the points at which members move up. */
export function LoyaltySettingsScreen() {
  const { t } = useTranslation();
  const { channel } = useOffice();
  const { control, formState, handleSubmit, reset } = useZodForm(loyaltyForm, channel.loyalty);
  const perVisit = useWatch({ control, name: 'pointsPerVisit' });

  const save = useOperation('counter.saveLoyalty', {
    onSuccess(_, { loyalty }) {
      reset(loyalty);
      toast(t('common.saved'));
    },
  });
  const submit = () =>
    void handleSubmit((loyalty) => save.mutate({ channelId: channel.id, loyalty }))();
  const inVisits = (points: number | null) =>
    points && perVisit
      ? t('loyalty.settings.visits', { count: Math.ceil(points / perVisit) })
      : undefined;

  return (
    <Screen
      title={t('loyalty.settings.title')}
      footer={
        <Button
          className="flex-1"
          label={t('common.save')}
          disabled={!formState.isDirty}
          loading={save.isPending}
          onPress={submit}
        />
      }
    >
      <UnsavedGuard when={formState.isDirty} />
      <Section title={t('loyalty.settings.points')} hint={t('loyalty.settings.pointsHint')}>
        <Panel>
          <FormField control={control} name="pointsPerVisit">
            {(field) => (
              <Stepper
                {...field}
                label={t('loyalty.settings.perVisit')}
                hint={field.value === 0 ? t('loyalty.settings.noPoints') : undefined}
                min={0}
                max={LOYALTY_LIMITS.pointsPerVisit}
              />
            )}
          </FormField>
        </Panel>
      </Section>
      <Section title={t('loyalty.settings.tiers')} hint={t('loyalty.settings.tiersHint')}>
        {THRESHOLDS.map(({ name, tier, icon, suggested }) => (
          <FormField key={name} control={control} name={name}>
            {(field) => (
              <OptionalNumber
                {...field}
                toggle={{
                  icon,
                  title: t('loyalty.settings.promote', { tier: t(`common.tier.${tier}`) }),
                }}
                label={t('loyalty.settings.threshold', { tier: t(`common.tier.${tier}`) })}
                hint={inVisits(field.value)}
                suggested={suggested}
                min={1}
                max={LOYALTY_LIMITS.threshold}
                step={10}
              />
            )}
          </FormField>
        ))}
      </Section>
      {save.error && (
        <Notice
          tone="danger"
          message={errorText(save.error)}
          action={{ label: t('common.retry'), onPress: submit }}
        />
      )}
    </Screen>
  );
}
