import type { Audience } from '@pipfold/domain/audiences/model';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { IconDisc } from '@/components/ui/IconDisc';
import { Panel } from '@/components/ui/Panel';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useTextScale } from '@/components/ui/useTextScale';
import { AudienceCount } from './AudienceCount';
import { AudienceFilters } from './AudienceFilters';
import { AudienceShortcuts } from './AudienceShortcuts';
import { describeAudience } from './describeAudience';
import { SaveAudience } from './SaveAudience';

type Props = {
  value: Audience;
  onChange: (audience: Audience) => void;
  label?: string;
  hint?: string;
  error?: string;
};

/** A form field that says who a campaign is for and how many that is, with a sheet to change it. */
export function AudiencePicker({ value, onChange, label, hint, error }: Props) {
  const { t } = useTranslation();
  const textScale = useTextScale();
  const [edited, setEdited] = useState<Audience | null>(null);
  const chosen = edited ?? value;

  function confirm() {
    onChange(chosen);
    setEdited(null);
  }

  return (
    <Field label={label ?? t('audiences.title')} hint={hint} error={error}>
      <Panel>
        <View className="flex-row flex-wrap items-center gap-3">
          <IconDisc icon={Users} />
          <Text variant="label" className="flex-1" style={{ minWidth: 96 * textScale }}>
            {describeAudience(value)}
          </Text>
          <Button
            label={t('audiences.changeShort')}
            aria-label={t('audiences.change')}
            variant="tinted"
            size="sm"
            onPress={() => setEdited(value)}
          />
        </View>
        <AudienceCount audience={value} />
      </Panel>

      <Sheet
        open={edited !== null}
        onClose={() => setEdited(null)}
        title={t('audiences.title')}
        footer={
          <View className="flex-1 gap-3">
            <View className="gap-1 rounded-panel bg-page p-4">
              <Text variant="label" tone="accent" numberOfLines={3}>
                {describeAudience(chosen)}
              </Text>
              <AudienceCount audience={chosen} />
            </View>
            <Button label={t('audiences.use')} onPress={confirm} />
          </View>
        }
      >
        <View className="border-b border-line pb-3">
          <AudienceShortcuts wrap value={chosen} onChange={setEdited} />
        </View>
        <AudienceFilters value={chosen} onChange={setEdited} />
        <SaveAudience audience={chosen} />
      </Sheet>
    </Field>
  );
}
