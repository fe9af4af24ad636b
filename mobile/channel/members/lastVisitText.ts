import type { Member } from '@pipfold/domain/members/model';
import type { Instant } from '@pipfold/domain/time';
import { t } from 'i18next';
import { formatRelative } from '@/lib/format/dates';

export const lastVisitText = ({ lastVisitAt }: Pick<Member, 'lastVisitAt'>, now: Instant) =>
  lastVisitAt === null ? t('members.neverVisited') : formatRelative(lastVisitAt, now);
