import { refusalOf } from '@pipfold/domain/fields';
import { t } from 'i18next';
import type { z } from 'zod';
import { errorText } from '../api/errorText';

/** A plain sentence for a failed check that brought no message of its own. */
export function issueText(issue: z.core.$ZodRawIssue): string {
  const refusal = refusalOf(issue);
  if (refusal) return errorText(refusal);
  if (issue.code === 'invalid_value') return t('common.invalid.choice');
  if ((issue.input ?? '') === '') return t('common.invalid.required');

  switch (issue.code) {
    case 'too_small': {
      const count = Number(issue.minimum);
      if (issue.origin === 'string') return t('common.invalid.tooShort', { count });
      if (issue.origin === 'array') return t('common.invalid.tooFew', { count });
      return t(issue.inclusive ? 'common.invalid.tooSmall' : 'common.invalid.notAbove', { count });
    }
    case 'too_big': {
      const count = Number(issue.maximum);
      if (issue.origin === 'string') return t('common.invalid.tooLong', { count });
      if (issue.origin === 'array') return t('common.invalid.tooMany', { count });
      return t('common.invalid.tooBig', { count });
    }
    case 'invalid_format':
      return t(issue.format === 'email' ? 'common.invalid.email' : 'common.invalid.other');
    case 'invalid_type':
      return t(issue.expected === 'int' ? 'common.invalid.wholeNumber' : 'common.invalid.other');
    default:
      return t('common.invalid.other');
  }
}
