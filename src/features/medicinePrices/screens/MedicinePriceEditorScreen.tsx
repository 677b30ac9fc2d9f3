import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common';
import { FormCard, FormChoiceField, FormTextField, useFormSubmission } from '@/components/form';
import { FormLayout } from '@/components/layout';
import { PlaceLine } from '@/features/places/components/PlaceLine';
import { formatKrw } from '@/utils/money';
import { parseWholeNumber } from '@/utils/wholeNumber';

import { MedicineSuggestions } from '../components/MedicineSuggestions';
import { parseQuantity, priceFormSchema } from '../priceForm';
import { formatWeightBand } from '../priceFormat';
import { createPrice, weightBands, type PriceGroupKey } from '../queries';

export function MedicinePriceEditorScreen({
  route,
}: StaticScreenProps<{ placeId: string } & Partial<PriceGroupKey>>): ReactElement {
  const { t } = useTranslation();
  const { placeId, medicine = '', weightBand } = route.params;
  const navigation = useNavigation();
  const form = useForm({
    resolver: zodResolver(priceFormSchema),
    defaultValues: { medicine, weightBand, quantity: '1', priceKrw: '', prescription: undefined },
    mode: 'onTouched',
  });
  const submission = useFormSubmission(form, {
    save: (values, id) => createPrice({ id, placeId, ...values }),
    isLongForm: true,
    successMessage: t('medicinePrices.form.saved'),
    onSaved: () => navigation.goBack(),
  });

  const { control } = form;
  const [medicineText, priceText, quantityText] = useWatch({
    control,
    name: ['medicine', 'priceKrw', 'quantity'],
  });
  const price = parseWholeNumber(priceText);
  const quantity = parseQuantity(quantityText);
  return (
    <FormLayout title={t('medicinePrices.add')} submitLabel={t('common.save')} {...submission}>
      <PlaceLine placeId={placeId} />
      <FormCard title={t('medicinePrices.form.medicineTitle')}>
        <FormTextField
          control={control}
          name="medicine"
          label={t('medicinePrices.form.medicine')}
          placeholder={t('medicinePrices.form.medicinePlaceholder')}
          autoCorrect={false}
          returnKeyType="done"
        />
        <MedicineSuggestions
          placeId={placeId}
          text={medicineText}
          onSelect={(name) =>
            form.setValue('medicine', name, { shouldDirty: true, shouldValidate: true })
          }
        />
        <FormChoiceField
          control={control}
          name="weightBand"
          label={t('medicinePrices.form.weightBand')}
          hint={t('medicinePrices.form.weightBandHint')}
          options={weightBands.map((value) => ({ value, label: formatWeightBand(value) }))}
        />
        <FormChoiceField
          control={control}
          name="prescription"
          label={t('medicinePrices.form.prescription')}
          options={[
            { value: true, label: t('common.yes') },
            { value: false, label: t('common.no') },
          ]}
        />
      </FormCard>
      <FormCard title={t('medicinePrices.form.priceTitle')}>
        <FormTextField
          control={control}
          name="quantity"
          label={t('medicinePrices.form.quantity')}
          hint={t('medicinePrices.form.quantityHint')}
          keyboardType="number-pad"
          selectTextOnFocus
        />
        <FormTextField
          control={control}
          name="priceKrw"
          label={t('medicinePrices.form.price')}
          placeholder="15,000"
          suffix={t('medicinePrices.form.currency')}
          hint={
            price && quantity
              ? t('medicinePrices.perUnit', { price: formatKrw(price / quantity) })
              : undefined
          }
          keyboardType="number-pad"
        />
      </FormCard>
      <Banner tone="primary" message={t('medicinePrices.form.notice')} />
    </FormLayout>
  );
}
