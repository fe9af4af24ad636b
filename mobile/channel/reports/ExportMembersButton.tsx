import type { Audience } from '@pipfold/domain/audiences/model';
import { useTranslation } from 'react-i18next';
import { useOffice } from '@/lib/session/useOffice';
import { ExportButton } from './export/ExportButton';
import { membersExport } from './export/listExports';

type Props = { audience: Audience };

/** Exports the members in an audience as CSV. */
export function ExportMembersButton({ audience }: Props) {
  const { t } = useTranslation();
  const { channel } = useOffice();
  return (
    <ExportButton
      label={t('reports.export.membersButton')}
      job={membersExport(channel, audience)}
    />
  );
}
