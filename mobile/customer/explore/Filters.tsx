import { CATEGORIES, type Category } from '@pipfold/domain/channels/model';
import { SEARCH_RADIUS_KM } from '@pipfold/domain/channels/nearby';
import Radius from 'lucide-react-native/icons/radius';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { categoryIcons } from '@/components/categoryIcons';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Sheet } from '@/components/ui/Sheet';
import { Slider } from '@/components/ui/Slider';
import { formatDistance } from '@/lib/format/numbers';

export type ShopFilters = {
  category: Category | null;
  setCategory: (category: Category | null) => void;
  radiusKm: number;
  setRadiusKm: (radiusKm: number) => void;
};

/** How far to look, and for what kind of shop. */
export function Filters({ category, setCategory, radiusKm, setRadiusKm }: ShopFilters) {
  const { t } = useTranslation();
  // The slider moves a draft, because each radius that it passed would be a search of its own.
  const [draftKm, setDraftKm] = useState<number>();

  function applyDraft() {
    setRadiusKm(draftKm ?? radiusKm);
    setDraftKm(undefined);
  }

  return (
    <View className="px-4">
      <ChipRow>
        <Chip
          icon={Radius}
          label={t('explore.radius.within', { distance: formatDistance(radiusKm) })}
          onPress={() => setDraftKm(radiusKm)}
        />
        <View className="h-5 w-px bg-line" />
        <Chip label={t('common.all')} selected={!category} onPress={() => setCategory(null)} />
        {CATEGORIES.map((each) => (
          <Chip
            key={each}
            icon={categoryIcons[each]}
            label={t(`common.category.${each}`)}
            selected={each === category}
            onPress={() => setCategory(each === category ? null : each)}
          />
        ))}
      </ChipRow>
      <Sheet
        open={draftKm !== undefined}
        onClose={applyDraft}
        title={t('explore.radius.title')}
        footer={<Button label={t('common.done')} onPress={applyDraft} className="flex-1" />}
      >
        <Slider
          label={t('explore.radius.label')}
          value={draftKm ?? radiusKm}
          valueText={formatDistance(draftKm ?? radiusKm)}
          onChange={setDraftKm}
          min={SEARCH_RADIUS_KM.min}
          max={SEARCH_RADIUS_KM.max}
          step={1}
        />
      </Sheet>
    </View>
  );
}
