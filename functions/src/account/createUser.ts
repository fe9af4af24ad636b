import { DEFAULT_PREFERENCES, type User } from '@pipfold/domain/account/model';
import { randomId } from '../core/random';
import type { Work } from '../core/work';
import { issueMemberCode } from './memberCode';

export function createUser(work: Work, known: Pick<User, 'email'> & Partial<User>): User {
  const id = known.id ?? randomId();
  const user: User = {
    id,
    displayName: '',
    phone: null,
    birthMonth: null,
    memberCode: issueMemberCode(work, id),
    pushToken: null,
    timeZone: 'UTC',
    pushes: null,
    ...DEFAULT_PREFERENCES,
    createdAt: work.now,
    ...known,
  };
  work.create(work.db.users.doc(id), user);
  return user;
}
