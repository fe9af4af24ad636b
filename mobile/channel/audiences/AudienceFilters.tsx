import { editAudience, filterOf } from '@pipfold/domain/audiences/edit';
import { AUDIENCE_LIMITS, type Audience, type MemberFilter } from '@pipfold/domain/audiences/model';
import { TIERS } from '@pipfold/domain/members/model';
import { union, xor } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Field } from '@/components/ui/Field';
import { DateFilters } from './DateFilters';
import { useChannelTags } from './queries';

type Props = { value: Audience; onChange: (audience: Audience) => void };

/** Every way of narrowing an audience, for the audience picker and the member list alike. */
export function AudienceFilters({ value, onChange }: Props) {
  const { t } = useTranslation();
  const filter = filterOf(value);
  const { tags = [], tiers = [] } = filter;
  // A tag that has been deleted since is still shown, so that it can be taken out.
  const offeredTags = union(useChannelTags().data?.tags ?? [], tags);
  const isAtLimit = tags.length >= AUDIENCE_LIMITS.tags;
  const edit = (changes: MemberFilter) => onChange(editAudience(value, changes));

  function toggleTag(tag: string) {
    if (tags.includes(tag) || !isAtLimit) edit({ tags: xor(tags, [tag]).sort() });
  }

  function tagsHint() {
    if (offeredTags.length === 0) return t('audiences.filter.noTags');
    if (isAtLimit) return t('audiences.filter.tagLimit', { limit: AUDIENCE_LIMITS.tags });
  }

  return (
    <>
      <Field label={t('audiences.filter.tags')} hint={tagsHint()}>
        <ChipRow wrap>
          {offeredTags.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              selected={tags.includes(tag)}
              onPress={() => toggleTag(tag)}
            />
          ))}
        </ChipRow>
      </Field>
      <Field label={t('audiences.filter.tiers')}>
        <ChipRow wrap>
          {TIERS.map((tier) => (
            <Chip
              key={tier}
              label={t(`common.tier.${tier}`)}
              selected={tiers.includes(tier)}
              onPress={() => edit({ tiers: xor(tiers, [tier]).sort() })}
            />
          ))}
        </ChipRow>
      </Field>
      <DateFilters filter={filter} onEdit={edit} />
    </>
  );
}
