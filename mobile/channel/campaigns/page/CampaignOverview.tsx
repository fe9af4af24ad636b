import type { CampaignKind, PublishedCampaign } from '@pipfold/domain/campaigns/model';
import { statusAt } from '@pipfold/domain/campaigns/status';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CampaignResults } from '@/channel/reports/CampaignResults';
import { EditorLayout } from '@/components/ui/EditorLayout';
import { Section } from '@/components/ui/Section';
import { useIsWide } from '@/components/ui/useIsWide';
import { useNow } from '@/lib/data/useNow';
import { formatDateTime } from '@/lib/format/dates';
import { formatNumber } from '@/lib/format/numbers';
import { useOffice } from '@/lib/session/useOffice';
import { audienceFacts, CampaignFacts, endFacts } from '../CampaignFacts';
import { CampaignActions } from './CampaignActions';
import { uiOf } from './uiOf';

type Props<Kind extends CampaignKind> = { campaign: PublishedCampaign<Kind> };

/** How a published campaign is doing, what it says, and what can still be done with it. */
export function CampaignOverview<Kind extends CampaignKind>({ campaign }: Props<Kind>) {
  const { t } = useTranslation();
  const { channel } = useOffice();
  const isWide = useIsWide();
  const status = statusAt(campaign, useNow());
  const { draft, recipientCount: count } = campaign;
  const ui = uiOf(campaign.kind);

  // A coupon or card that later joiners get too has no list of recipients.
  const hasRecipients = campaign.kind === 'pip' || campaign.visibility === 'granted';
  const facts = [
    {
      icon: UserCheck,
      label: t(hasRecipients ? 'campaigns.facts.recipients' : 'campaigns.facts.membersThen'),
      value: hasRecipients ? t('campaigns.members', { count }) : formatNumber(count),
    },
    ...audienceFacts(draft.audience, campaign.visibility),
    {
      icon: CalendarClock,
      label: t(status === 'scheduled' ? 'campaigns.facts.starts' : 'campaigns.facts.started'),
      value: formatDateTime(campaign.startsAt, channel.timeZone),
    },
    ...endFacts(campaign.endedAt ?? campaign.endsAt, status === 'ended', channel.timeZone),
    ...ui.facts(draft, channel),
  ];

  const preview = <ui.Preview draft={draft} publishedId={campaign.id} />;
  const results = (
    <>
      <CampaignActions campaign={campaign} />
      {ui.Extras && <ui.Extras campaign={campaign} />}
      {status !== 'scheduled' && <CampaignResults campaign={campaign} />}
    </>
  );
  const settings = (
    <>
      <Section title={t('campaigns.page.details')}>
        <CampaignFacts facts={facts} />
      </Section>
      {ui.ManageExtras && <ui.ManageExtras campaign={campaign} />}
    </>
  );

  // On a phone the results come first: the owner knows what they wrote.
  return isWide ? (
    <EditorLayout preview={preview}>
      {results}
      {settings}
    </EditorLayout>
  ) : (
    <>
      {results}
      <Section title={t('common.preview')}>
        <View className="rounded-sheet bg-sunken p-3">{preview}</View>
      </Section>
      {settings}
    </>
  );
}
