import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useIsUploading } from '@/lib/media/useImageUpload';
import type { Publishing } from './usePublishing';

type Props = { publishing: Publishing; onPrevious?: () => void; onNext?: () => void };

/** The way through an editor's steps. Where there is no next one, it offers Publish. */
export function EditorFooter({ publishing, onPrevious, onNext }: Props) {
  const { t } = useTranslation();
  const isUploading = useIsUploading();

  return (
    <>
      {onPrevious && (
        <IconButton
          icon={ChevronLeft}
          label={t('campaigns.editor.previous')}
          disabled={publishing.isPending}
          onPress={onPrevious}
        />
      )}
      {onNext && (
        <Button
          label={t('common.next')}
          className="flex-1"
          loading={isUploading}
          onPress={onNext}
        />
      )}
      {/* A button of its own, so that the key that pressed Next cannot go on to publish. */}
      {!onNext && (
        <Button
          label={t(`campaigns.editor.${publishing.status === 'live' ? 'publish' : 'schedule'}`)}
          className="flex-1"
          disabled={!publishing.canStart}
          loading={publishing.isPending}
          onPress={publishing.start}
        />
      )}
    </>
  );
}
