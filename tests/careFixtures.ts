import type { Dog } from '@/features/dogs/queries';

import { fakeApi } from './fakeApi';

export function buildDog(overrides: Partial<Dog> = {}): Dog {
  return {
    id: 'koko',
    name: 'Koko',
    size: 'small',
    breed: null,
    birthday: null,
    weightKg: null,
    photoUrl: null,
    role: 'owner',
    memberCount: 1,
    ...overrides,
  };
}

export function stubDogs(dogs: Dog[]): void {
  fakeApi.on('get', '/dogs', { items: dogs, nextCursor: null });
}
