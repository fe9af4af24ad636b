import type { Member } from '@pipfold/domain/members/model';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Field } from '@/components/ui/Field';
import { TagSheet } from '../tags/TagSheet';

type Props = { member: Member; editable: boolean };

/** A member's tags, with the way to change them. */
export function MemberTags({ member, editable }: Props) {
  const { t } = useTranslation();
  const [isEditing, setEditing] = useState(false);
  const hasTags = member.tags.length > 0;

  return (
    <Field
      label={t('members.column.tags')}
      hint={hasTags || editable ? undefined : t('members.detail.noTags')}
    >
      <ChipRow wrap>
        {member.tags.map((tag) => (
          <Chip key={tag} label={tag} />
        ))}
        {editable && (
          <Button
            label={t(hasTags ? 'members.detail.editTags' : 'members.detail.addTags')}
            icon={hasTags ? Pencil : Plus}
            variant={hasTags ? 'ghost' : 'tinted'}
            size="sm"
            onPress={() => setEditing(true)}
          />
        )}
      </ChipRow>
      {isEditing && <TagSheet members={[member]} onClose={() => setEditing(false)} />}
    </Field>
  );
}
