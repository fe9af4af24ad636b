import type { TeamReport } from '@pipfold/domain/reports/model';
import { t } from 'i18next';
import { logHref } from '@/channel/activity/logFilter';
import type { Block, Chapter } from './description';
import { metric, tableOf } from './tables';

type Team = Pick<TeamReport, 'range' | 'cashiers'>;

const AT_THE_TILL = ['stamps', 'redemptions', 'rewards', 'checkIns', 'joins', 'undos'] as const;

export const cashierName = (name?: string | null) => name ?? t('reports.team.former');

export const cashierTotals = ({ cashiers }: Team): Block => ({
  title: t('reports.team.totals'),
  chart: 'table',
  fullWidth: true,
  ...tableOf(
    t('reports.team.cashier'),
    cashiers,
    ({ name }) => ({ label: cashierName(name) }),
    AT_THE_TILL.map(metric),
  ),
});

export function describeTeam(team: Team): Chapter {
  const action = { label: t('reports.team.openLog'), href: logHref({ range: team.range }) };
  return { title: t('reports.team.title'), blocks: [{ ...cashierTotals(team), action }] };
}
