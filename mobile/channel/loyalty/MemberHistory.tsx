import type { Member } from '@pipfold/domain/members/model';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { LogRow } from '../activity/LogRow';
import { useMemberHistory } from './queries';

type Props = { member: Member };

/** One member's part of the activity log. */
export function MemberHistory({ member }: Props) {
  const { t } = useTranslation();
  const history = useMemberHistory(member);
  const { data, hasNextPage, isFetchingNextPage, fetchNextPage } = history;

  return (
    <Section
      title={t('loyalty.member.history')}
      hint={data?.length === 0 ? t('loyalty.member.noHistory') : undefined}
    >
      <QueryView query={history} empty={null}>
        {(entries) => (
          <RowGroup>
            {entries.map((entry) => (
              <LogRow key={entry.id} entry={entry} showMember={false} />
            ))}
            {(hasNextPage || isFetchingNextPage) && (
              <Button
                variant="ghost"
                label={t('common.showMore')}
                loading={isFetchingNextPage}
                onPress={fetchNextPage}
              />
            )}
          </RowGroup>
        )}
      </QueryView>
    </Section>
  );
}
