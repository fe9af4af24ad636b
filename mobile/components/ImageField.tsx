import { isRefusal } from '@pipfold/domain/refusals';
import { clsx } from 'clsx';
import { Image } from 'expo-image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { errorText } from '@/lib/api/errorText';
import { useImageUpload } from '@/lib/media/useImageUpload';
import { Button } from './ui/Button';
import { Field } from './ui/Field';
import { IconDisc } from './ui/IconDisc';
import { Notice } from './ui/Notice';
import { Text } from './ui/Text';

type Props = {
  label: string;
  channelId: string;
  value: string | null;
  onChange: (url: string | null) => void;
  shape: 'wide' | 'square';
};

/** A form's logo or picture. Its value changes only once an upload has succeeded. */
export function ImageField({ label, channelId, value, onChange, shape }: Props) {
  const { t } = useTranslation();
  const upload = useImageUpload({ channelId, cropSquare: shape === 'square', onChange });
  const shown = upload.unsentUri ?? value;

  return (
    <Field label={label}>
      {shown ? (
        <View className="flex-row flex-wrap items-center gap-3 rounded-panel border border-line bg-surface p-3">
          <View
            className={clsx(
              'h-16 overflow-hidden rounded-input bg-sunken',
              shape === 'wide' ? 'w-28' : 'w-16',
              upload.unsentUri && 'opacity-50',
            )}
          >
            <Image
              source={shown}
              alt={label}
              accessibilityLabel={label}
              style={StyleSheet.absoluteFill}
            />
          </View>
          <View className="grow flex-row flex-wrap justify-end gap-1">
            <Button
              label={t('media.change')}
              aria-label={t(`media.${shape}.change`)}
              variant="secondary"
              size="sm"
              loading={upload.isUploading}
              onPress={upload.choose}
            />
            <Button
              label={t('common.remove')}
              aria-label={t(`media.${shape}.remove`)}
              variant="ghost"
              size="sm"
              disabled={upload.isUploading}
              onPress={upload.remove}
            />
          </View>
        </View>
      ) : (
        <Pressable
          role="button"
          onPress={upload.choose}
          className="flex-row items-center gap-3 rounded-panel border border-dashed border-outline bg-surface p-4 active:opacity-70"
        >
          <IconDisc icon={ImagePlus} size={44} />
          <View className="flex-1">
            <Text variant="label" tone="accent">
              {t(`media.${shape}.add`)}
            </Text>
            <Text variant="caption" tone="muted">
              {t(`media.${shape}.hint`)}
            </Text>
          </View>
        </Pressable>
      )}
      {upload.error && (
        <Notice
          tone="danger"
          message={isRefusal(upload.error) ? errorText(upload.error) : t('media.failed')}
          action={upload.retry && { label: t('common.retry'), onPress: upload.retry }}
        />
      )}
    </Field>
  );
}
