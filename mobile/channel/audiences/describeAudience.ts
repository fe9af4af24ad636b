import type { Audience } from '@pipfold/domain/audiences/model';
import { TIERS } from '@pipfold/domain/members/model';
import { compact } from 'es-toolkit';
import { t } from 'i18next';
import { formatDay } from '@/lib/format/dates';

/** "A, B or C". Hermes has no `Intl.ListFormat`. */
export function listed(items: string[], conjunction: 'and' | 'or') {
  if (items.length < 2) return items.join('');
  return t(`audiences.sentence.${conjunction}`, {
    first: items.slice(0, -1).join(t('audiences.sentence.separator')),
    last: items.at(-1),
  });
}

/** An audience in plain words: "Gold members tagged “vip” who have not visited for 30 days". */
export function describeAudience(audience: Audience): string {
  if (audience === 'all') return t('audiences.sentence.all');
  const { tags = [], tiers = [], joinedAfter, visitedWithinDays, inactiveDays } = audience;

  const tierNames = TIERS.filter((tier) => tiers.includes(tier)).map((tier) =>
    t(`common.tier.${tier}`),
  );
  const tagNames = tags.map((tag) => t('audiences.sentence.tag', { tag }));
  const clauses = compact([
    joinedAfter && t('audiences.sentence.joined', { day: formatDay(joinedAfter) }),
    visitedWithinDays && t('audiences.sentence.visited', { count: visitedWithinDays }),
    inactiveDays && t('audiences.sentence.inactive', { count: inactiveDays }),
  ]);

  let members: string = t('audiences.sentence.members');
  if (tiers.length > 0)
    members = t('audiences.sentence.ofTiers', { tiers: listed(tierNames, 'or') });
  if (tags.length > 0) {
    members = t('audiences.sentence.tagged', { members, tags: listed(tagNames, 'or') });
  }
  if (clauses.length === 0) return members;
  return t('audiences.sentence.who', { members, clauses: listed(clauses, 'and') });
}
