import type { StaffRole } from '@pipfold/domain/staff/model';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { OptionGroup } from '@/components/ui/OptionGroup';
import { OptionRow } from '@/components/ui/OptionRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { errorText } from '@/lib/api/errorText';
import { useOperation } from '@/lib/api/useOperation';
import { useOffice } from '@/lib/session/useOffice';

type Props = { staff: StaffRole[] };

/** Offers the channel to a member of staff, or shows who has the offer. */
export function TransferChannel({ staff }: Props) {
  const { t } = useTranslation();
  const channelId = useOffice().channel.id;
  const [choosing, setChoosing] = useState(false);
  const [userId, setUserId] = useState<string | null>(null);
  const offer = useOperation('staff.offerOwnership', { onSuccess: () => setChoosing(false) });
  const holder = staff.find(({ ownershipOffered }) => ownershipOffered);
  const error = offer.error && errorText(offer.error);

  return (
    <Section title={t('staff.transfer.section')}>
      {holder ? (
        <Notice
          icon={ArrowRightLeft}
          title={t('staff.transfer.waiting', { name: holder.displayName })}
          message={t('staff.transfer.waitingHint')}
          action={{
            label: t('staff.transfer.withdraw'),
            onPress: () => offer.mutate({ channelId, userId: null }),
          }}
        />
      ) : (
        <RowGroup>
          <ListRow
            icon={ArrowRightLeft}
            title={t('staff.transfer.open')}
            subtitle={t(staff.length > 0 ? 'staff.transfer.hint' : 'staff.transfer.needsStaff')}
            onPress={staff.length > 0 ? () => setChoosing(true) : undefined}
          />
        </RowGroup>
      )}
      {error && !choosing ? <Notice tone="danger" message={error} /> : null}
      <ConfirmSheet
        open={choosing}
        onClose={() => setChoosing(false)}
        title={t('staff.transfer.open')}
        message={t('staff.transfer.message')}
        confirmLabel={t('staff.transfer.confirm')}
        disabled={!userId}
        loading={offer.isPending}
        error={error}
        onConfirm={() => offer.mutate({ channelId, userId })}
      >
        <OptionGroup label={t('staff.transfer.who')}>
          {staff.map((colleague) => (
            <OptionRow
              key={colleague.id}
              leading={<Avatar name={colleague.displayName} />}
              title={colleague.displayName}
              selected={colleague.userId === userId}
              onPress={() => setUserId(colleague.userId)}
            />
          ))}
        </OptionGroup>
      </ConfirmSheet>
    </Section>
  );
}
