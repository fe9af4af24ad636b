import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChannelLogo } from '@/components/ChannelLogo';
import { FoldedCard } from '@/components/FoldedCard';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useUser } from '@/lib/session/useUser';
import { MemberQr } from './MemberQr';
import { MembershipCard } from './MembershipCard';
import { ResetCode } from './ResetCode';
import { useGainedCard } from './useGainedCard';
import { useWallet } from './useWallet';

const NUMBERS_SHOWN = 5;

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
      {cards && cards.length > 0 && (
        <Section title={t('wallet.code.numbers')} hint={t('wallet.code.numbersHint')}>
          <RowGroup>
            {cards.slice(0, NUMBERS_SHOWN).map(({ id, channel, channelId, memberNo }) => (
              <ListRow
                key={id}
                title={channel.name}
                leading={<ChannelLogo channel={channel} size={32} />}
                trailing={
                  <Text variant="heading" className="tracking-[1px]">
                    {memberNo}
                  </Text>
                }
                onPress={() => router.push(`/membership/${channelId}`)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <ResetCode />
    </Screen>
  );
}
