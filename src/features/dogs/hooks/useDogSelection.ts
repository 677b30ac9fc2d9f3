import { skipToken, useQuery } from '@tanstack/react-query';

import { queryClient } from '@/services/api/queryClient';

import { useDogsQuery, type Dog } from '../queries';

type StoredSelection = { dogId?: string; isLogFiltered?: boolean };

type DogSelection = {
  dogs: Dog[];
  /** The dog that the map answers for. Undefined only when the user has no dog. */
  selectedDog: Dog | undefined;
  /** The dogs that the log shows: all of them, or only `selectedDog`. */
  logDogs: Dog[];
  selectDog: (dogId: string) => void;
  /** Narrows the log to one dog, which also selects it. Null shows all dogs. */
  filterLog: (dogId: string | null) => void;
};

// The query cache shares the selection, persists it and clears it on sign-out.
const SELECTION_KEY = ['device', 'dogSelection'];

function updateSelection(changes: StoredSelection): void {
  queryClient.setQueryData<StoredSelection>(SELECTION_KEY, (stored) => ({ ...stored, ...changes }));
}

export function useDogSelection(): DogSelection {
  const { data: dogs = [] } = useDogsQuery();
  const { data: selection } = useQuery<StoredSelection>({
    queryKey: SELECTION_KEY,
    queryFn: skipToken,
  });
  const storedDog = dogs.find((dog) => dog.id === selection?.dogId);
  return {
    dogs,
    selectedDog: storedDog ?? dogs[0],
    logDogs: storedDog && selection?.isLogFiltered ? [storedDog] : dogs,
    selectDog: (dogId) => updateSelection({ dogId }),
    filterLog: (dogId) =>
      updateSelection(dogId ? { dogId, isLogFiltered: true } : { isLogFiltered: false }),
  };
}
