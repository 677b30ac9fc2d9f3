import { differenceInMonths } from 'date-fns/differenceInMonths';

import { i18n } from '@/locales/i18n';
import { joinMetadata } from '@/utils/joinMetadata';
import { parseSeoulDay, toSeoulWallClock } from '@/utils/seoulTime';

import type { Dog } from './queries';

const MAX_NAMED_DOG_COUNT = 2;

/** "코코·루비" */
export function joinDogNames(dogs: readonly Pick<Dog, 'name'>[]): string {
  return dogs.map((dog) => dog.name).join('·');
}

/** "코코·루비", or "코코 외 2마리" for more dogs than fit in a title. */
export function abbreviateDogNames(dogs: readonly Pick<Dog, 'name'>[]): string {
  return dogs.length > MAX_NAMED_DOG_COUNT
    ? i18n.t('dogs.moreDogs', { name: dogs[0]?.name, count: dogs.length - 1 })
    : joinDogNames(dogs);
}

function formatAge(birthday: string, currentTime: Date): string {
  const monthCount = differenceInMonths(
    toSeoulWallClock(currentTime),
    toSeoulWallClock(parseSeoulDay(birthday)),
  );
  return monthCount < 12
    ? i18n.t('dogs.ageMonths', { count: monthCount })
    : i18n.t('dogs.ageYears', { count: Math.floor(monthCount / 12) });
}

/** "말티즈 · 3살 · 4.2kg". Without a weight it gives the size. */
export function describeDog(dog: Dog, currentTime: Date): string {
  return joinMetadata(
    dog.breed,
    dog.birthday && formatAge(dog.birthday, currentTime),
    dog.weightKg === null
      ? i18n.t(`common.dogSizes.${dog.size}`)
      : i18n.t('dogs.weight', { kg: dog.weightKg }),
  );
}
