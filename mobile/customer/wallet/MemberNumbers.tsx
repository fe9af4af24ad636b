import type { WalletCard } from '@pipfold/domain/wallet/cards';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChannelLogo } from '@/components/ChannelLogo';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

const SHOWN_AT_FIRST = 5;

/** What to read out where the code will not scan. */
export function MemberNumbers({ cards }: { cards: WalletCard[] }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);

  return (
    <Section title={t('wallet.code.numbers')} hint={t('wallet.code.numbersHint')}>
      <RowGroup>
        {cards.slice(0, shown).map(({ id, channel, channelId, memberNo }) => (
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
      {cards.length > shown && (
        <Button
          variant="ghost"
          size="sm"
          label={t('wallet.code.allNumbers', { count: cards.length })}
          onPress={() => setShown(Infinity)}
        />
      )}
    </Section>
  );
}
