import { useTranslation } from 'react-i18next';
import { ActivityRow } from '@/components/ActivityRow';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useHistory } from './queries';

type Props = { channelId: string };

/** The member's own ledger of visits, stamps, coupons and points. */
export function History({ channelId }: Props) {
  const { t } = useTranslation();
  const history = useHistory(channelId);
  return (
    <Section title={t('wallet.membership.history')}>
      <QueryView
        query={history}
        skeleton={<SkeletonRows count={2} />}
        empty={
          <Text variant="small" tone="muted">
            {t('wallet.membership.noHistory')}
          </Text>
        }
      >
        {(entries) => (
          <RowGroup>
            {entries.map((entry) => (
              <ActivityRow key={entry.id} entry={entry} />
            ))}
          </RowGroup>
        )}
      </QueryView>
      {(history.hasNextPage || history.isFetchingNextPage) && (
        <Button
          label={t('common.showMore')}
          variant="ghost"
          size="sm"
          loading={history.isFetchingNextPage}
          onPress={history.fetchNextPage}
        />
      )}
    </Section>
  );
}
