import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FoldedCard } from '@/components/FoldedCard';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useUser } from '@/lib/session/useUser';
import { MemberNumbers } from './MemberNumbers';
import { MemberQr } from './MemberQr';
import { MembershipCard } from './MembershipCard';
import { ResetCode } from './ResetCode';
import { useGainedCard } from './useGainedCard';
import { useWallet } from './useWallet';

/** The one code that every till scans. The card that a scan changes appears below it. */
export function MemberCodeScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const { data: cards, now } = useWallet();
  const gained = useGainedCard(cards);

  return (
    <Screen title={t('wallet.code.title')}>
      <QueryView query={user} skeleton={<Skeleton className="h-96 rounded-card" />}>
        {({ displayName, memberCode }) => (
          <FoldedCard theme="berry">
            <Text variant="title" tone="white" numberOfLines={2} className="px-6 text-center">
              {displayName}
            </Text>
            <MemberQr memberCode={memberCode} size={256} />
            <Text variant="small" tone="white" className="text-center">
              {t('wallet.code.hint')}
            </Text>
          </FoldedCard>
        )}
      </QueryView>
      {gained && (
        <View role="status" aria-live="polite">
          <Section title={t('wallet.code.updated')}>
            <MembershipCard key={gained.id} card={gained} now={now} />
          </Section>
        </View>
      )}
      {cards && cards.length > 0 && <MemberNumbers cards={cards} />}
      <ResetCode />
    </Screen>
  );
}
