import type { StampProgress } from '@pipfold/domain/stamps/model';
import type { StampsShown } from '@/components/CardStamps';

type Stamps = Pick<StampProgress, 'stamps' | 'stampsRequired' | 'icon' | 'reward'>;

export const stampsShown = ({ stamps, stampsRequired, icon, reward }: Stamps): StampsShown => ({
  earned: stamps,
  total: stampsRequired,
  icon,
  reward,
});
