import type { Position } from '@pipfold/domain/places/geo';
import type { Place } from '@pipfold/domain/places/model';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { PlaceResults } from '@/components/places/PlaceResults';
import { usePlaceSearch } from '@/components/places/usePlaceSearch';
import { TextField } from '@/components/ui/TextField';

type Props = {
  near: Position | undefined;
  onPick: (place: Place) => void;
  error: string | undefined;
  ref: Ref<TextInput>;
};

/** Finds the town or neighbourhood that a shop is in. */
export function AreaSearch({ near, onPick, error, ref }: Props) {
  const { t } = useTranslation();
  const search = usePlaceSearch(near, onPick);

  return (
    <>
      <TextField
        {...search.field}
        ref={ref}
        label={t('channel.form.area')}
        hint={search.isOpen ? undefined : t('channel.form.areaHint')}
        error={error}
        autoFocus={near !== undefined}
        autoCorrect={false}
        enterKeyHint="search"
      />
      {search.isOpen && <PlaceResults search={search} />}
    </>
  );
}
