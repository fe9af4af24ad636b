import { isOfKind, type Campaign } from '@pipfold/domain/campaigns/model';
import { Picture } from '@/components/Picture';
import { IconDisc } from '@/components/ui/IconDisc';
import { kindIcons } from './kindIcons';

type Props = { campaign: Campaign };

/** A campaign's picture, or the sign of its kind. */
export function CampaignIcon({ campaign }: Props) {
  if (isOfKind(campaign, 'pip') && campaign.draft.imageUrl) {
    return <Picture url={campaign.draft.imageUrl} className="size-[40px] rounded-full" />;
  }
  const tone = campaign.status === 'live' ? 'accent' : 'neutral';
  return <IconDisc icon={kindIcons[campaign.kind]} tone={tone} />;
}
