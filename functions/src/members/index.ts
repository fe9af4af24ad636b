import type { Area } from '../core/handler';
import { countTags } from './countTags';
import { saveNote, updateMembers } from './editMembers';
import { join } from './join';
import { leave } from './leave';
import { listMembers } from './listMembers';
import { retagJob, startRetagging } from './retag';

export const members = {
  handlers: {
    'members.join': join,
    'members.leave': leave,
    'members.list': listMembers,
    'members.update': updateMembers,
    'members.saveNote': saveNote,
    'members.countTags': countTags,
    'members.renameTag': (call, { from, to }) => startRetagging(call, { from, to }),
    'members.deleteTag': (call, { tag }) => startRetagging(call, { from: tag, to: null }),
  },
  jobs: [retagJob],
} satisfies Area;
