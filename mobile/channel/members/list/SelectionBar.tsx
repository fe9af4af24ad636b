import type { Tier } from '@pipfold/domain/members/model';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TagSheet } from '../tags/TagSheet';
import { TierChoice } from '../TierChoice';
import { UpdateSheet, type UpdateSheetProps } from '../UpdateSheet';
import type { Selection } from './useSelection';

type Props = { selection: Selection };

function TierSheet(props: UpdateSheetProps) {
  const { t } = useTranslation();
  const [tier, setTier] = useState<Tier | null>(null);
  const title = t('members.tierSheet.title', { count: props.members.length });
  return (
    <UpdateSheet {...props} title={title} changes={tier && { tier }}>
      <TierChoice value={tier} onChange={setTier} />
    </UpdateSheet>
  );
}

/** How many members are ticked, and what can be done to them all. */
export function SelectionBar({ selection: { members, stop } }: Props) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'tag' | 'tier' | null>(null);
  const sheetProps = { members, onClose: () => setSheet(null), onSaved: stop };

  return (
    <View className="flex-1 flex-row flex-wrap items-center justify-end gap-2">
      <IconButton icon={X} label={t('members.select.stop')} onPress={stop} />
      <Text variant="label" aria-live="polite" className="grow ps-1">
        {t('members.select.count', { count: members.length })}
      </Text>
      {(['tier', 'tag'] as const).map((action) => (
        <Button
          key={action}
          label={t(`members.select.${action}`)}
          variant={action === 'tag' ? 'primary' : 'secondary'}
          size="sm"
          disabled={members.length === 0}
          onPress={() => setSheet(action)}
          className="min-w-16"
        />
      ))}
      {sheet === 'tag' && <TagSheet {...sheetProps} />}
      {sheet === 'tier' && <TierSheet {...sheetProps} />}
    </View>
  );
}
