import { z } from 'zod';
import { Refusal, type RefusalCode, type RefusalValues } from './refusals';
import { tidyLine, tidyParagraphs } from './text';
import { isTimeZone } from './time';

/** Names a failed check, so that the form and the server give the same sentence for it. */
export const refusedAs = (code: RefusalCode, values?: RefusalValues) => ({
  params: { refusal: new Refusal(code, values) },
});

/** The refusal that `refusedAs` put on an issue, if any. */
export function refusalOf(issue: z.core.$ZodIssue | z.core.$ZodRawIssue) {
  const refusal: unknown = issue.code === 'custom' && issue.params?.refusal;
  return refusal instanceof Refusal ? refusal : undefined;
}

export const id = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

/** What the input of every operation at a channel starts from. */
export const atChannel = z.object({ channelId: id });

export const line = (min: number, max: number) => z.string().overwrite(tidyLine).min(min).max(max);

export const paragraphs = (min: number, max: number) =>
  z.string().overwrite(tidyParagraphs).min(min).max(max);

export const day = z.iso.date().regex(/^20/);

export const timeZone = z.string().max(64).refine(isTimeZone);
