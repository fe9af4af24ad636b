import type { Position } from '@pipfold/domain/places/geo';
import { LONGEST_PLACE_QUERY, type FoundPlace } from '@pipfold/domain/places/model';
import { round } from 'es-toolkit';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useOperation } from '@/lib/api/useOperation';
import { useOperationQuery } from '@/lib/api/useOperationQuery';
import { useDebounced } from '@/lib/useDebounced';

/** A search for places as one types. Of those with the same name, the ones `near` come first. */
export function usePlaceSearch(near: Position | undefined, onPick: (place: FoundPlace) => void) {
  const [text, setText] = useState('');
  const query = useDebounced(text.trim());
  // Ranking needs no better than about 10 km, so no more leaves the phone.
  const roughly = near && { lat: round(near.lat, 1), lng: round(near.lng, 1) };
  const found = useOperationQuery('geocodePlace', query ? { query, near: roughly } : null, {
    keepPrevious: query !== '',
  });

  function pick(place: FoundPlace) {
    Keyboard.dismiss();
    setText('');
    onPick(place);
  }

  // The list may still be for an earlier keystroke, so Enter asks for itself.
  const pickBest = useOperation('geocodePlace', {
    refreshes: false,
    onSuccess: ({ places: [best] }) => best && pick(best),
  });

  return {
    query,
    pick,
    isOpen: text.trim() !== '',
    results: { data: found.data?.places, error: found.error, refetch: found.refetch },
    /** Spread these on the search box. */
    field: {
      value: text,
      onChange: setText,
      maxLength: LONGEST_PLACE_QUERY,
      onSubmitEditing: () => pickBest.mutate({ query: text, near: roughly }),
    },
  };
}

export type PlaceSearch = ReturnType<typeof usePlaceSearch>;
