import type { Automation, AutomationKind } from '@pipfold/domain/automations/model';
import { readOffer } from '@pipfold/domain/coupons/wording';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconDisc } from '@/components/ui/IconDisc';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { errorText } from '@/lib/api/errorText';
import { formatOffer } from '@/lib/format/offers';
import { useOffice } from '@/lib/session/useOffice';
import { AUTOMATION_MARKS, readyForm } from './presets';
import { useLapsedCount } from './queries';
import { useSaveAutomation } from './useSaveAutomation';

type Props = { kind: AutomationKind; saved: Automation | undefined };

/** One automatic pip in the list: its switch, what it says, and the way to its editor. */
export function AutomationCard({ kind, saved }: Props) {
  const { t } = useTranslation();
  const { channel } = useOffice();
  const form = saved?.form ?? readyForm(kind, channel.name);
  const name = t(`automations.kinds.${kind}.name`);
  const offer = saved?.form.coupon && readOffer(saved.form.coupon, saved.currency);

  const [asking, setAsking] = useState(false);
  const lapsed = useLapsedCount(asking ? form.inactiveDays : null);
  const save = useSaveAutomation(() => setAsking(false));
  const setEnabled = (enabled: boolean) =>
    save.mutate({ channelId: channel.id, kind, enabled, form });
  const failure = save.error ? errorText(save.error) : undefined;

  return (
    <Panel className="grow">
      <View className="flex-row items-center gap-3">
        <IconDisc {...AUTOMATION_MARKS[kind]} size={44} />
        <View className="flex-1">
          <Text variant="heading">{name}</Text>
          <Text variant="small" tone="muted">
            {t(`automations.kinds.${kind}.when`, { days: form.inactiveDays })}
          </Text>
        </View>
        <Toggle
          label={name}
          value={save.isPending ? save.variables.enabled : Boolean(saved?.enabledAt)}
          disabled={save.isPending}
          onChange={(on) => (on && kind === 'winBack' ? setAsking(true) : setEnabled(on))}
        />
      </View>
      <View className="grow gap-0.5 rounded-input bg-sunken p-3">
        <Text variant="label" numberOfLines={1}>
          {form.title}
        </Text>
        <Text variant="small" tone="muted" numberOfLines={2}>
          {form.body}
        </Text>
      </View>
      <View className="-my-1.5 flex-row items-center gap-3">
        <View className="flex-1">
          {offer && typeof offer !== 'string' ? (
            <Badge tone="accent" icon={Ticket} label={formatOffer(offer)} />
          ) : (
            <Text variant="small" tone="muted">
              {t('automations.noCoupon')}
            </Text>
          )}
        </View>
        <Button
          variant="ghost"
          size="sm"
          icon={Pencil}
          label={t('common.edit')}
          aria-label={t('automations.edit', { name })}
          className="-me-3"
          onPress={() => router.push(`/office/automation/${kind}`)}
        />
      </View>
      {failure && !asking ? <Notice tone="danger" message={failure} /> : null}
      {kind === 'winBack' && (
        <ConfirmSheet
          open={asking}
          onClose={() => setAsking(false)}
          icon={AUTOMATION_MARKS.winBack.icon}
          title={t('automations.lapsed.title')}
          message={lapsed.text}
          confirmLabel={t('automations.switchOn')}
          onConfirm={() => setEnabled(true)}
          disabled={!lapsed.isKnown}
          loading={save.isPending}
          error={failure}
        />
      )}
    </Panel>
  );
}
