import type { Brand } from '@pipfold/domain/channels/model';
import type { ChannelForm } from '@pipfold/domain/channels/operations';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EditorLayout } from '@/components/ui/EditorLayout';
import { FormField } from '@/components/ui/FormField';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { errorText } from '@/lib/api/errorText';
import { useIsUploading } from '@/lib/media/useImageUpload';
import { SampleCard } from '../SampleCard';
import { CategoryField } from './CategoryField';
import { PlaceFields } from './PlaceFields';
import { ThemeField } from './ThemeField';

type Props = {
  title: string;
  form: UseFormReturn<ChannelForm>;
  logoUrl: string | null;
  submitLabel: string;
  onSubmit: (values: ChannelForm) => void;
  saving: { isPending: boolean; error: Error | null };
  /** Stands between the shop's look and its place. */
  children: ReactNode;
};

/** The screen on which a channel is created or changed, with its card as a live preview. */
export function ChannelEditor(props: Props) {
  const { title, form, logoUrl, submitLabel, onSubmit, saving, children } = props;
  const { t } = useTranslation();
  const isUploading = useIsUploading();
  const { control } = form;
  const { name, theme = 'berry', category = 'other' } = useWatch({ control });
  const shop: Brand = { name: name?.trim() || t('channel.form.unnamed'), theme, category, logoUrl };

  return (
    <Screen
      title={title}
      width="wide"
      footer={
        <View className="flex-1 gap-3">
          {saving.error && <Notice tone="danger" message={errorText(saving.error)} />}
          <Button
            label={submitLabel}
            loading={saving.isPending}
            disabled={isUploading}
            onPress={form.handleSubmit((values) => onSubmit(values))}
          />
        </View>
      }
    >
      <EditorLayout preview={<SampleCard shop={shop} />}>
        <FormTextField
          control={control}
          name="name"
          label={t('channel.form.name')}
          autoCapitalize="words"
          autoComplete="organization"
        />
        <FormField control={control} name="theme">
          {(field) => <ThemeField {...field} />}
        </FormField>
        <FormField control={control} name="category">
          {(field) => <CategoryField {...field} />}
        </FormField>
        {children}
        <PlaceFields form={form} shop={shop} />
      </EditorLayout>
    </Screen>
  );
}
