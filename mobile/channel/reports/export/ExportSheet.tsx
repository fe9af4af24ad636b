import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import History from 'lucide-react-native/icons/history';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { printHtml } from '@/lib/platform/printHtml';
import type { ReportDescription } from '../describe/describeReport';
import { rangeText } from '../describe/tables';
import { reportHtml } from '../pdf/reportHtml';
import { ExportProgress } from './ExportProgress';
import { fileName, saveCsv } from './files';
import { activityExport, membersExport } from './listExports';
import { reportCsv } from './reportCsv';
import { useExport } from './useExport';

function exportsOf(description: ReportDescription) {
  const { channel, range } = description;
  const name = fileName(channel, 'report', range);
  const print = () => printHtml({ name: `${name}.pdf`, html: reportHtml(description, name) });
  return [
    { kind: 'pdf', icon: FileText, job: print },
    { kind: 'csv', icon: FileSpreadsheet, job: () => saveCsv(name, reportCsv(description)) },
    { kind: 'activity', icon: History, job: activityExport(channel, { range }) },
    { kind: 'members', icon: Users, job: membersExport(channel, 'all') },
  ] as const;
}

type Props = { description: ReportDescription; onClose: () => void };

/** The files that can be made of the report in view. Closing it cancels an export under way. */
export function ExportSheet({ description, onClose }: Props) {
  const { t } = useTranslation();
  const { start, status } = useExport(onClose);

  return (
    <Sheet open onClose={onClose} title={t('reports.export.title')}>
      <Text variant="small" tone="muted">
        {rangeText(description.range)}
      </Text>
      {status ? (
        <ExportProgress {...status} />
      ) : (
        <RowGroup>
          {exportsOf(description).map(({ kind, icon, job }) => (
            <ListRow
              key={kind}
              leading={<IconDisc icon={icon} />}
              title={t(`reports.export.${kind}`)}
              subtitle={t(`reports.export.${kind}Hint`)}
              onPress={() => start(job)}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
