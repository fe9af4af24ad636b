import type { Brand } from '@pipfold/domain/channels/model';
import { CardFace } from '@/components/CardFace';

const NEW_MEMBER = { memberNo: '••••••', tier: 'basic', points: 0 } as const;

type Props = { shop: Brand };

/** A channel's card as someone who has just joined will find it in their Wallet. */
export function SampleCard({ shop }: Props) {
  return <CardFace channel={shop} member={NEW_MEMBER} />;
}
