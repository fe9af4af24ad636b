import { finishedAutomation } from '@pipfold/domain/automations/form';
import { DAYTIME, type Automation, type AutomationKind } from '@pipfold/domain/automations/model';
import { PIP_LIMITS } from '@pipfold/domain/pips/model';
import { router } from 'expo-router';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EditorLayout } from '@/components/ui/EditorLayout';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconDisc } from '@/components/ui/IconDisc';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { leaveUnguarded, UnsavedGuard } from '@/components/ui/UnsavedGuard';
import { errorText } from '@/lib/api/errorText';
import { formatClock } from '@/lib/format/dates';
import { useZodForm } from '@/lib/forms/useZodForm';
import { useOffice } from '@/lib/session/useOffice';
import { AbsenceField } from './AbsenceField';
import { AutomationPreview } from './AutomationPreview';
import { GiftFields } from './GiftFields';
import { AUTOMATION_MARKS, readyForm } from './presets';
import { useSaveAutomation } from './useSaveAutomation';

type Props = { kind: AutomationKind; saved: Automation | undefined };

const backToList = () => leaveUnguarded(() => router.dismissTo('/office/campaigns?show=automatic'));

/** The form for one automatic pip, beside its preview. */
export function AutomationEditor({ kind, saved }: Props) {
  const { t } = useTranslation();
  const { channel } = useOffice();
  const isOn = Boolean(saved?.enabledAt);
  const form = useZodForm(
    finishedAutomation(channel),
    saved?.form ?? readyForm(kind, channel.name),
  );
  const save = useSaveAutomation(backToList);

  const saving = (enabled: boolean) => ({
    className: 'flex-1',
    loading: save.isPending && save.variables.enabled === enabled,
    onPress: () =>
      void form.handleSubmit((values) =>
        save.mutate(
          { channelId: channel.id, kind, enabled, form: values },
          { onError: (error) => toast(errorText(error), { tone: 'danger' }) },
        ),
      )(),
  });

  return (
    <Screen
      width="wide"
      title={t(`automations.kinds.${kind}.name`)}
      subtitle={t(isOn ? 'automations.on' : 'automations.off')}
      footer={
        <>
          <Button
            variant="secondary"
            label={t(isOn ? 'automations.switchOff' : 'common.save')}
            {...saving(false)}
          />
          <Button label={t(isOn ? 'common.save' : 'automations.switchOn')} {...saving(true)} />
        </>
      }
    >
      <UnsavedGuard when={form.formState.isDirty} />
      <FormProvider {...form}>
        <EditorLayout preview={<AutomationPreview />}>
          <View className="flex-row items-center gap-3">
            <IconDisc {...AUTOMATION_MARKS[kind]} size={44} />
            <Text variant="small" tone="muted" className="flex-1">
              {t(`automations.kinds.${kind}.rule`, {
                from: formatClock(DAYTIME.from),
                until: formatClock(DAYTIME.until),
              })}
            </Text>
          </View>
          {kind === 'winBack' && <AbsenceField />}
          <FormTextField
            control={form.control}
            name="title"
            label={t('automations.form.title')}
            maxLength={PIP_LIMITS.title}
            counter
          />
          <FormTextField
            control={form.control}
            name="body"
            label={t('automations.form.body')}
            maxLength={PIP_LIMITS.body}
            counter
            multiline
          />
          <GiftFields kind={kind} />
        </EditorLayout>
      </FormProvider>
    </Screen>
  );
}
