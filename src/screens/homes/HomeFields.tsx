import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PRICE_AREAS } from '@/api/constants';
import type { Home } from '@/api/schema';
import { SelectField, TextField } from '@/components';
import { joinDetails } from '@/utils/text';

export function HomeFields() {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<Pick<Home, 'name' | 'address' | 'priceArea'>>();
  const priceAreaOptions = PRICE_AREAS.map((value) => ({
    value,
    label: joinDetails(value, t(`homes.priceAreas.${value}.name`)),
    description: t(`homes.priceAreas.${value}.cities`),
  }));
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('homes.fields.name')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('address')}
      />
      <TextField
        control={control}
        name="address"
        label={t('homes.fields.address')}
        hint={t('homes.fields.addressHint')}
        autoComplete="street-address"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <SelectField
        control={control}
        name="priceArea"
        label={t('homes.fields.priceArea')}
        options={priceAreaOptions}
      />
    </>
  );
}
