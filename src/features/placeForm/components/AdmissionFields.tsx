import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, Text } from '@/components/common';
import { FormChoiceField, FormTextField } from '@/components/form';
import { spacing } from '@/constants';
import { conditions } from '@/features/places/conditions';

import { MAX_FREE_TEXT_LENGTH, type PlaceFormValues } from '../placeFormValues';

function ConditionRows(): ReactElement {
  const { t } = useTranslation();
  const { field } = useController<PlaceFormValues, 'conditions'>({ name: 'conditions' });
  return (
    <View>
      {conditions.map((condition) => {
        const isLeash = condition === 'leashRequired';
        const subject = t(`places.conditions.${isLeash ? 'leashYes' : condition}`);
        const answers = isLeash ? 'leashAnswers' : 'admissionAnswers';
        const options = [
          { value: true, label: t(`placeForm.${answers}.yes`) },
          { value: false, label: t(`placeForm.${answers}.no`) },
          { value: null, label: t('placeForm.notSure') },
        ];
        return (
          <View key={condition} role="radiogroup" aria-label={subject} style={styles.row}>
            <Text variant="label" style={styles.subject}>
              {subject}
            </Text>
            <View style={styles.options}>
              {options.map(({ value, label }) => (
                <Chip
                  key={label}
                  role="radio"
                  label={label}
                  isSelected={(field.value[condition] ?? null) === value}
                  onPress={() => field.onChange({ ...field.value, [condition]: value })}
                />
              ))}
            </View>
          </View>
        );
      })}
    </View>
  );
}

/** Which dogs a place admits. It reads the place form from the enclosing `FormProvider`. */
export function AdmissionFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<PlaceFormValues>();
  const weightLimitKg = useWatch({ control, name: 'weightLimitKg' });
  return (
    <>
      <ConditionRows />
      <FormTextField
        control={control}
        name="weightLimitKg"
        label={t('placeForm.weightLimit')}
        suffix="kg"
        keyboardType="decimal-pad"
        isOptional
      />
      {weightLimitKg !== '' && (
        <FormChoiceField
          control={control}
          name="isWeightLimitInclusive"
          label={t('placeForm.weightLimitKind')}
          options={[
            { value: true, label: t('placeForm.weightInclusive') },
            { value: false, label: t('placeForm.weightExclusive') },
          ]}
        />
      )}
      <FormTextField
        control={control}
        name="petPolicy"
        label={t('placeForm.petPolicy')}
        placeholder={t('placeForm.petPolicyPlaceholder')}
        characterLimit={MAX_FREE_TEXT_LENGTH}
        multiline
        isOptional
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  subject: { flexGrow: 1, minWidth: 90 },
  options: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: spacing.xs },
});
