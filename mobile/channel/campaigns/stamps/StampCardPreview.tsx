import type { StampCardDraft } from '@pipfold/domain/stamps/draft';
import { useTranslation } from 'react-i18next';
import { CardFace } from '@/components/CardFace';
import { useOffice } from '@/lib/session/useOffice';

type Props = { draft: StampCardDraft };

/** The card as it will look in a Wallet, about a third of the way to its reward. */
export function StampCardPreview({ draft: { title, reward, icon, stampsRequired } }: Props) {
  const { t } = useTranslation();
  const { channel } = useOffice();
  return (
    <CardFace
      channel={channel}
      caption={title.trim() || t('stamps.preview.title')}
      stamps={{
        icon,
        total: stampsRequired,
        earned: Math.round(stampsRequired / 3),
        reward: reward.trim() || t('stamps.preview.reward'),
      }}
    />
  );
}
