import { isRefusal } from '@pipfold/domain/refusals';
import { useTranslation } from 'react-i18next';
import type { Action } from '@/components/ui/action';
import { Notice } from '@/components/ui/Notice';
import { errorText } from '@/lib/api/errorText';
import type { Publishing } from './usePublishing';

type Props = { publishing: Publishing; fixFor: (error: unknown) => Action | undefined };

/** Why a draft cannot be published, or why Publish failed, with the way on. */
export function PublishProblem({ publishing, fixFor }: Props) {
  const { t } = useTranslation();
  const error = publishing.error ?? publishing.review.error;

  if (isRefusal(error)) {
    const fix = fixFor(error);
    const applyFix = () => {
      publishing.forgetError();
      fix?.onPress();
    };
    return (
      <Notice
        tone="warning"
        title={t('campaigns.editor.blocked')}
        message={errorText(error)}
        action={fix && { label: fix.label, onPress: applyFix }}
      />
    );
  }

  if (!publishing.error) return null;
  const retry = { label: t('common.retry'), onPress: publishing.start };
  return <Notice tone="danger" message={errorText(error)} action={retry} />;
}
