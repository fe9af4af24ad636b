import type { Position } from '@pipfold/domain/places/geo';
import type { Place } from '@pipfold/domain/places/model';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { useImperativeHandle, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { PlaceResults } from '@/components/places/PlaceResults';
import { usePlaceSearch } from '@/components/places/usePlaceSearch';
import { Field } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

type Props = {
  value: string;
  near: Position | undefined;
  onPick: (place: Place) => void;
  error: string | undefined;
  ref: Ref<{ focus: () => void }>;
};

/** The town or neighbourhood that a shop is in. The search is a sheet, to keep results above the keyboard. */
export function AreaField({ value, near, onPick, error, ref }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  useImperativeHandle(ref, () => ({ focus: () => setOpen(true) }), []);
  const search = usePlaceSearch(near, (place) => {
    setOpen(false);
    onPick(place);
  });

  return (
    <Field label={t('channel.form.area')} error={error}>
      <RowGroup>
        <ListRow
          icon={value ? MapPin : Search}
          title={value || t('explore.search')}
          tone={value ? undefined : 'accent'}
          onPress={() => setOpen(true)}
        />
      </RowGroup>
      <Sheet open={open} onClose={() => setOpen(false)} title={t('channel.form.area')}>
        <SearchField {...search.field} label={t('explore.search')} autoFocus />
        {search.isOpen ? (
          <PlaceResults search={search} />
        ) : (
          <Text variant="small" tone="muted">
            {t('channel.form.areaHint')}
          </Text>
        )}
      </Sheet>
    </Field>
  );
}
