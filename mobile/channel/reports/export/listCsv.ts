import type { ExportedEntry, ExportedMember } from '@pipfold/domain/reports/model';
import { dayOf } from '@pipfold/domain/time';
import { t } from 'i18next';
import { activitySentence, pointsOf } from '@/components/activitySentence';
import { clockOf } from '@/lib/format/dates';
import { cashierName } from '../describe/team';
import { toCsv } from './csv';

type Column<Row> = [heading: string, valueOf: (row: Row) => string | number];

const listCsv = <Row>(rows: Row[], columns: Column<Row>[]) =>
  toCsv([
    columns.map(([heading]) => heading),
    ...rows.map((row) => columns.map(([, valueOf]) => valueOf(row))),
  ]);

export const membersCsv = (members: ExportedMember[], timeZone: string) =>
  listCsv(members, [
    [t('reports.export.column.memberNo'), ({ memberNo }) => memberNo],
    [t('reports.export.column.name'), ({ displayName }) => displayName],
    [t('reports.members.tier'), ({ tier }) => t(`common.tier.${tier}`)],
    [t('reports.export.column.points'), ({ points }) => points],
    [t('reports.export.column.tags'), ({ tags }) => tags.join(', ')],
    [t('reports.export.column.joined'), ({ joinedAt }) => dayOf(joinedAt, timeZone)],
    [t('reports.members.lastVisit'), ({ lastVisitAt: at }) => (at ? dayOf(at, timeZone) : '')],
    [t('reports.export.column.note'), ({ note }) => note],
  ]);

export const activityCsv = (entries: ExportedEntry[], timeZone: string) =>
  listCsv(entries, [
    [t('reports.export.column.date'), ({ entry }) => dayOf(entry.at, timeZone)],
    [t('reports.export.column.time'), ({ entry }) => clockOf(entry.at, timeZone)],
    [t('reports.export.column.kind'), ({ entry }) => t(`activity.kind.${entry.kind}`)],
    [t('reports.export.column.details'), ({ entry }) => activitySentence(entry)],
    [
      t('reports.export.column.name'),
      ({ member }) => member?.displayName ?? t('activity.formerMember'),
    ],
    [t('reports.export.column.memberNo'), ({ member }) => member?.memberNo ?? ''],
    [
      t('reports.team.cashier'),
      ({ entry, cashier }) => (entry.cashierId ? cashierName(cashier) : ''),
    ],
    [t('reports.export.column.points'), ({ entry }) => (!entry.undone && pointsOf(entry)) || ''],
    [t('activity.undone'), ({ entry }) => (entry.undone ? t('reports.export.yes') : '')],
  ]);
