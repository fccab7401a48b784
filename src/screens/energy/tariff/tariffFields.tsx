import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppText,
  CardList,
  SegmentedControl,
  SelectField,
  SwitchRow,
  TextField,
} from '@/components';

import type { TariffValues } from './tariffValues';

const CONTRACT_MODELS = ['spot', 'spotWithSupport', 'fixed'] as const;
const RATE_PROPS = { unit: 'kr/kWh', inputMode: 'decimal' } as const;
const HOUR_OPTIONS = Array.from({ length: 24 }, (_, hour) => ({
  value: hour,
  label: `${String(hour).padStart(2, '0')}:00`,
}));

interface Props {
  control: Control<TariffValues>;
  isDisabled: boolean;
}

export function ContractFields(props: Props) {
  const { t } = useTranslation();
  const { value: model, onChange } = useController({
    control: props.control,
    name: 'contract.model',
  }).field;
  return (
    <>
      <SegmentedControl
        label={t('energy.tariff.contract')}
        options={CONTRACT_MODELS.map((value) => ({
          value,
          label: t(`energy.tariff.models.${value}.label`),
        }))}
        value={model}
        onChange={onChange}
        isDisabled={props.isDisabled}
      />
      <AppText variant="secondary">{t(`energy.tariff.models.${model}.hint`)}</AppText>
      {model === 'spotWithSupport' && (
        <>
          <TextField
            {...props}
            {...RATE_PROPS}
            name="contract.thresholdPerKwh"
            label={t('energy.tariff.threshold')}
            hint={t('energy.tariff.rateHint')}
          />
          <TextField
            {...props}
            name="contract.sharePercent"
            label={t('energy.tariff.share')}
            unit="%"
            inputMode="decimal"
          />
        </>
      )}
      {model === 'fixed' && (
        <TextField
          {...props}
          {...RATE_PROPS}
          name="contract.pricePerKwh"
          label={t('energy.tariff.fixedPrice')}
          hint={t('energy.tariff.rateHint')}
        />
      )}
    </>
  );
}

function GridRateFields(props: Props) {
  const { t } = useTranslation();
  const { value, onChange } = useController({
    control: props.control,
    name: 'gridFee.isNightRateOnWeekends',
  }).field;
  return (
    <>
      <TextField
        {...props}
        {...RATE_PROPS}
        name="gridFee.dayPerKwh"
        label={t('energy.tariff.dayRate')}
      />
      <TextField
        {...props}
        {...RATE_PROPS}
        name="gridFee.nightPerKwh"
        label={t('energy.tariff.nightRate')}
      />
      <View className="flex-row gap-3">
        {(['nightStartHour', 'nightEndHour'] as const).map((name) => (
          <View key={name} className="flex-1">
            <SelectField
              {...props}
              name={`gridFee.${name}`}
              label={t(`energy.tariff.${name}`)}
              options={HOUR_OPTIONS}
            />
          </View>
        ))}
      </View>
      <CardList>
        <SwitchRow
          title={t('energy.tariff.weekends')}
          value={value}
          onChange={onChange}
          isDisabled={props.isDisabled}
        />
      </CardList>
    </>
  );
}

export function GridFeeFields(props: Props) {
  const { t } = useTranslation();
  const { value: hasGridFee, onChange } = useController({
    control: props.control,
    name: 'hasGridFee',
  }).field;
  return (
    <>
      <CardList>
        <SwitchRow
          title={t('energy.tariff.includeGridFee')}
          subtitle={t('energy.tariff.gridFeeHint')}
          value={hasGridFee}
          onChange={onChange}
          isDisabled={props.isDisabled}
        />
      </CardList>
      {hasGridFee && <GridRateFields {...props} />}
    </>
  );
}
