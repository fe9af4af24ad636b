import type { Audience } from '@pipfold/domain/audiences/model';
import { presetsOn } from '@pipfold/domain/audiences/presets';
import { isEqual } from 'es-toolkit';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useTranslation } from 'react-i18next';
import { useChannelToday } from '@/channel/useChannelToday';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useSavedAudiences } from './queries';

type Props = { value: Audience; onChange: (audience: Audience) => void; wrap?: boolean };

/** One tap for everyone, for a preset or for a saved audience. */
export function AudienceShortcuts({ value, onChange, wrap }: Props) {
  const { t } = useTranslation();
  const presets = presetsOn(useChannelToday());
  const saved = useSavedAudiences();
  const choosing = (audience: Audience) => ({
    selected: isEqual(audience, value),
    onPress: () => onChange(audience),
  });

  return (
    <ChipRow wrap={wrap}>
      <Chip label={t('audiences.sentence.all')} {...choosing('all')} />
      {presets.map(({ name, filter }) => (
        <Chip key={name} label={t(`audiences.preset.${name}`)} {...choosing(filter)} />
      ))}
      {saved.map(({ id, name, filter }) => (
        <Chip key={id} label={name} icon={Bookmark} {...choosing(filter)} />
      ))}
    </ChipRow>
  );
}
