import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip, ChipList, type IconName } from '@/components/common';
import type { ColorName } from '@/constants';

import { Field, type FieldProps } from './Field';

export type ChoiceOption<Value> = {
  value: Value;
  label: string;
  icon?: IconName;
  iconColor?: ColorName;
};

export type ChoiceFieldProps<Value> = FieldProps & {
  options: readonly ChoiceOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

/** A single choice among chips. Option values are primitives, including booleans and null. */
export function ChoiceField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChoiceFieldProps<Value>): ReactElement {
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label}>
        <ChipList isWrapping>
          {options.map((option) => (
            <Chip
              key={String(option.value)}
              role="radio"
              label={option.label}
              icon={option.icon}
              iconColor={option.iconColor}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </ChipList>
      </View>
    </Field>
  );
}
