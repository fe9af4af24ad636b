import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { ExportProgress } from './ExportProgress';
import { useExport, type ExportJob } from './useExport';

type Props = { label: string; job: ExportJob };

/** Starts one export and shows its progress. Closing the sheet cancels it. */
export function ExportButton({ label, job }: Props) {
  const { t } = useTranslation();
  const { start, status, cancel } = useExport();
  return (
    <>
      <IconButton icon={Download} label={label} onPress={() => start(job)} />
      <Sheet open={status !== null} onClose={cancel} title={t('reports.export.working')}>
        {status && <ExportProgress {...status} />}
      </Sheet>
    </>
  );
}
