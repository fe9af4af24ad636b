import { audienceSchema } from '@pipfold/domain/audiences/schema';
import { attempt } from 'es-toolkit';

/** The audience that a route carries as JSON, or undefined if it has none or a broken one. */
export function audienceOfParam(param = '') {
  const [, json] = attempt((): unknown => JSON.parse(param));
  return audienceSchema.safeParse(json).data;
}
