export { MemberScreen } from './detail/MemberScreen';
export { InviteScreen } from './invite/InviteScreen';
export { MembersScreen } from './list/MembersScreen';
export { TagsScreen } from './tags/TagsScreen';
