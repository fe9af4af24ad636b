import type { Audience, MemberFilter } from './model';

export const filterOf = (audience: Audience): MemberFilter => (audience === 'all' ? {} : audience);

const isSet = (part: unknown) => (Array.isArray(part) ? part.length > 0 : Boolean(part));

/** `audience` with some filters changed or cleared. Clearing the last one leaves all members. */
export function editAudience(audience: Audience, changes: MemberFilter): Audience {
  const parts = Object.entries({ ...filterOf(audience), ...changes }).filter(([, part]) =>
    isSet(part),
  );
  return parts.length > 0 ? Object.fromEntries(parts) : 'all';
}
