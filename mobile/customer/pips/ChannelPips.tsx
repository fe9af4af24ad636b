import { useTranslation } from 'react-i18next';
import { PipCard } from '@/components/PipCard';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { errorText } from '@/lib/api/errorText';
import { useChannelOf, useChannelPips } from './queries';

type Props = { channelId: string };

/** A channel's current pips, newest first. It takes no room while there are none. */
export function ChannelPips({ channelId }: Props) {
  const { t } = useTranslation();
  const { pips, failed } = useChannelPips(channelId);
  const timeZone = useChannelOf(channelId).data?.timeZone;
  if (pips.length === 0 && !failed) return null;

  return (
    <Section title={t('pips.section')}>
      {pips.map((pip) => (
        <PipCard key={pip.id} pip={pip} timeZone={timeZone} />
      ))}
      {failed && (
        <Notice
          tone="danger"
          message={errorText(failed.error)}
          action={{ label: t('common.retry'), onPress: () => void failed.refetch() }}
        />
      )}
    </Section>
  );
}
