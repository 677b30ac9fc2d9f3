import xor from 'lodash/xor';
import type { ReactElement } from 'react';

import { Chip, ChipList } from '@/components/common';
import { Field } from '@/components/form';

import type { Dog } from '../queries';

type DogChoiceFieldProps = {
  label: string;
  error?: string;
  dogs: readonly Dog[];
  /** The ids of the chosen dogs. */
  value: string[];
  onChange: (dogIds: string[]) => void;
  isMultiple?: boolean;
};

export function DogChoiceField({
  dogs,
  value,
  onChange,
  isMultiple = false,
  ...fieldProps
}: DogChoiceFieldProps): ReactElement {
  return (
    <Field {...fieldProps}>
      <ChipList isWrapping>
        {dogs.map((dog) => (
          <Chip
            key={dog.id}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={dog.name}
            icon={value.includes(dog.id) ? 'checkmark' : undefined}
            isSelected={value.includes(dog.id)}
            onPress={() => onChange(isMultiple ? xor(value, [dog.id]) : [dog.id])}
          />
        ))}
      </ChipList>
    </Field>
  );
}
