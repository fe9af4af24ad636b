import type { Member } from '@pipfold/domain/members/model';
import { heldCards } from '@pipfold/domain/stamps/heldCards';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { ErrorState } from '@/components/ui/ErrorState';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/lib/data/useNow';
import { formatDate } from '@/lib/format/dates';
import { useOffice } from '@/lib/session/useOffice';
import { HeldCardPanel } from './HeldCardPanel';
import { MemberHistory } from './MemberHistory';
import { MemberPoints } from './MemberPoints';
import { useMemberProgress } from './queries';

type Props = { member: Member };

/** What a member has earned here: points, stamps and, for the owner, how they came about. */
export function MemberLoyalty({ member }: Props) {
  const { t } = useTranslation();
  const { channel, isOwner } = useOffice();
  const { data: runs = [], error, refetch } = useMemberProgress(member);
  const cards = heldCards([], runs, useNow());

  return (
    <>
      <MemberPoints member={member} />
      {(cards.length > 0 || error) && (
        <Section title={t('loyalty.member.stampCards')}>
          {cards.map((card) => (
            <HeldCardPanel key={card.key} card={card} compact={cards.length > 1}>
              {card.rewardId ? (
                <Badge tone="success" label={t('loyalty.member.rewardDue')} />
              ) : null}
              {card.expiresAt !== null && (
                <Text variant="caption" tone="muted">
                  {t('loyalty.member.expires', {
                    date: formatDate(card.expiresAt, channel.timeZone),
                  })}
                </Text>
              )}
            </HeldCardPanel>
          ))}
          {error && <ErrorState error={error} onRetry={() => void refetch()} />}
        </Section>
      )}
      {isOwner && <MemberHistory member={member} />}
    </>
  );
}
