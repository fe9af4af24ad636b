import type { Brand } from '@pipfold/domain/channels/model';
import type { ChannelForm } from '@pipfold/domain/channels/operations';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { AreaField } from './AreaField';
import { CodeRow } from './CodeRow';
import { PinMap } from './PinMap';
import { useShopPlace } from './useShopPlace';

type Props = { form: UseFormReturn<ChannelForm>; shop: Brand };

/** Where a shop is. The rest appears once it has an area, which also suggests a zone and currency. */
export function PlaceFields({ form, shop }: Props) {
  const { t } = useTranslation();
  const { control } = form;
  const [area, lat, lng] = useWatch({ control, name: ['area', 'lat', 'lng'] });
  const pin = area ? { lat, lng } : undefined;
  const place = useShopPlace(form);

  return (
    <>
      <Section title={t('channel.form.where')}>
        <FormField control={control} name="area">
          {(field) => <AreaField {...field} near={pin} onPick={place.pick} />}
        </FormField>
        {pin && (
          <>
            <FormTextField
              control={control}
              name="address"
              label={t('channel.form.address')}
              hint={t('channel.form.addressHint')}
              autoComplete="street-address"
            />
            <PinMap
              shop={shop}
              value={pin}
              onChange={place.setPin}
              onPlaced={place.renameIfFarFrom}
            />
          </>
        )}
        <Button
          label={t('channel.form.atTheShop')}
          icon={LocateFixed}
          variant="secondary"
          loading={place.isLocating}
          onPress={place.placeAtDevice}
        />
        {place.failure ? (
          <Notice tone="warning" message={place.failure} action={place.remedy} />
        ) : null}
      </Section>
      {pin && (
        <Section title={t('channel.form.region')} hint={t('channel.form.regionHint')}>
          <RowGroup>
            {(['timeZone', 'currency'] as const).map((kind) => (
              <FormField key={kind} control={control} name={kind}>
                {({ value, onChange }) => <CodeRow kind={kind} value={value} onChange={onChange} />}
              </FormField>
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
