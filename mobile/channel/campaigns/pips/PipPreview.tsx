import type { PipDraft } from '@pipfold/domain/pips/draft';
import { excerptOf } from '@pipfold/domain/pips/model';
import { tidyLine, tidyParagraphs } from '@pipfold/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InboxRow } from '@/components/InboxRow';
import { PipArticle } from '@/components/PipArticle';
import { Panel } from '@/components/ui/Panel';
import { Segmented } from '@/components/ui/Segmented';
import { useIsWide } from '@/components/ui/useIsWide';
import { useNow } from '@/lib/data/useNow';
import { useOffice } from '@/lib/session/useOffice';
import { AttachedTicket } from './AttachedTicket';
import { PushPreview } from './PushPreview';

const FORMS = ['push', 'inbox', 'detail'] as const;

type Props = { draft: PipDraft };

/** A pip in each of the three places where a member meets it. */
export function PipPreview({ draft }: Props) {
  const { t } = useTranslation();
  const { channel } = useOffice();
  const now = useNow();
  // On a phone the smallest form leaves room for the fields below it.
  const [shown, setShown] = useState<(typeof FORMS)[number]>(useIsWide() ? 'detail' : 'push');
  const title = tidyLine(draft.title) || t('pips.preview.title');
  const body = tidyParagraphs(draft.body) || t('pips.preview.body');
  const excerpt = excerptOf(body);

  return (
    <View className="gap-2">
      <Segmented
        label={t('pips.preview.label')}
        options={FORMS.map((value) => ({ value, label: t(`pips.preview.${value}`) }))}
        value={shown}
        onChange={setShown}
        className="-mx-1 -mt-1"
      />
      {shown === 'push' && <PushPreview title={title} body={`${channel.name}: ${excerpt}`} />}
      {shown === 'inbox' && (
        <Panel padded={false}>
          <InboxRow
            item={{ channel, kind: 'pip', title, body: excerpt, sentAt: now, readAt: null }}
            imageUrl={draft.imageUrl}
          />
        </Panel>
      )}
      {shown === 'detail' && (
        <View className="gap-3">
          <PipArticle pip={{ ...draft, title, body }} channel={channel} />
          {draft.couponId ? <AttachedTicket couponId={draft.couponId} /> : null}
        </View>
      )}
    </View>
  );
}
