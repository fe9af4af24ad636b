import { id } from '@pipfold/domain/fields';
import { LOG_TOPIC_NAMES, type LogTopic } from '@pipfold/domain/reports/model';
import type { RangeChoice } from '@pipfold/domain/reports/range';
import type { Href } from 'expo-router';
import { fromRangeParam, toRangeParam } from '../reports/rangeParam';

export interface LogFilter {
  range: RangeChoice;
  topic?: LogTopic;
  cashierId?: string;
}

export const toLogParams = ({ range, ...rest }: LogFilter) => ({
  ...rest,
  range: toRangeParam(range),
});

export const fromLogParams = (params: Partial<Record<keyof LogFilter, unknown>>): LogFilter => ({
  range: fromRangeParam(params.range),
  topic: LOG_TOPIC_NAMES.find((topic) => topic === params.topic),
  cashierId: id.safeParse(params.cashierId).data,
});

export const logHref = (filter: LogFilter): Href => ({
  pathname: '/office/activity',
  params: toLogParams(filter),
});
