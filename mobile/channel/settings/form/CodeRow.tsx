import { foldText } from '@pipfold/domain/text';
import Clock from 'lucide-react-native/icons/clock';
import Coins from 'lucide-react-native/icons/coins';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { RowGroup } from '@/components/ui/RowGroup';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useOperationQuery } from '@/lib/api/useOperationQuery';

const ICONS = { timeZone: Clock, currency: Coins };
const MOST_SHOWN = 30;

const readable = (code: string) => code.replaceAll('_', ' ');

type Props = { kind: keyof typeof ICONS; value: string; onChange: (code: string) => void };

/** A channel's time zone or currency, with a sheet in which to search for another. */
export function CodeRow({ kind, value, onChange }: Props) {
  const { t } = useTranslation();
  const [search, setSearch] = useState<string | null>(null);
  const choices = useOperationQuery('places.zonesAndCurrencies', search === null ? null : {}, {
    staleTime: Infinity,
  });

  const wanted = foldText(readable(search ?? '')).trim();
  const matches = choices.data?.[kind]
    .filter(({ code, name }) => foldText(`${readable(code)} ${name}`).includes(wanted))
    .slice(0, MOST_SHOWN);
  const title = t(`channel.form.${kind}.label`);

  return (
    <>
      <ListRow
        icon={ICONS[kind]}
        title={title}
        value={readable(value)}
        onPress={() => setSearch('')}
      />
      <Sheet open={search !== null} onClose={() => setSearch(null)} title={title}>
        <Text variant="small" tone="muted">
          {t(`channel.form.${kind}.hint`)}
        </Text>
        <SearchField
          label={t(`channel.form.${kind}.search`)}
          value={search ?? ''}
          onChange={setSearch}
        />
        {wanted !== '' && (
          <QueryView
            query={{ ...choices, data: matches }}
            empty={<Notice tone="neutral" message={t(`channel.form.${kind}.none`)} />}
          >
            {(rows) => (
              <RowGroup>
                {rows.map(({ code, name }) => (
                  <ListRow
                    key={code}
                    title={readable(code)}
                    subtitle={name}
                    onPress={() => {
                      onChange(code);
                      setSearch(null);
                    }}
                  />
                ))}
              </RowGroup>
            )}
          </QueryView>
        )}
      </Sheet>
    </>
  );
}
