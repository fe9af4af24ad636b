import type { Audience } from '@pipfold/domain/audiences/model';

/** The member list, narrowed to an audience. */
export const membersHref = (audience: Audience) =>
  ({ pathname: '/office/members', params: { audience: JSON.stringify(audience) } }) as const;
