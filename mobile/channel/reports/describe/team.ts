import { hasCounts } from '@pipfold/domain/reports/figures';
import type { CashierFigures, Report } from '@pipfold/domain/reports/model';
import { t } from 'i18next';
import { logHref } from '@/channel/activity/logFilter';
import type { Block, Chapter } from './description';
import { emptyWhen, metric, tableOf } from './tables';

const AT_THE_TILL = ['stamps', 'redemptions', 'rewards', 'checkIns', 'joins', 'undos'] as const;

export const cashierName = (name?: string | null) => name ?? t('reports.team.former');

export const cashierTotals = (cashiers: CashierFigures[]): Block => ({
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

export function describeTeam({ range, cashiers }: Report): Chapter {
  const action = { label: t('reports.team.openLog'), href: logHref({ range }) };
  return {
    title: t('reports.team.title'),
    blocks: [
      {
        ...cashierTotals(cashiers),
        ...emptyWhen(!cashiers.some(({ counts }) => hasCounts(counts)), t('reports.team.none')),
        action,
      },
    ],
  };
}
