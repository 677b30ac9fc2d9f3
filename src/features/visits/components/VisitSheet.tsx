import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import xor from 'lodash/xor';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button, QueryBoundary, StateMessage, Text } from '@/components/common';
import { Sheet, showToast } from '@/components/modal';
import { DogAvatar } from '@/features/dogs/components/DogAvatar';
import { DogOptionRow } from '@/features/dogs/components/DogOptionRow';
import { joinDogNames } from '@/features/dogs/dogFormat';
import { useDogSelection } from '@/features/dogs/hooks/useDogSelection';
import { useDogsQuery, type Dog } from '@/features/dogs/queries';
import {
  TitleCelebration,
  type EarnedTitle,
} from '@/features/photoCards/components/TitleCelebration';
import { getErrorMessage } from '@/services/api/errors';
import { joinMetadata } from '@/utils/joinMetadata';

import { recordVisits, useVisitSummaries } from '../queries';

type VisitSheetProps = { placeId: string; onClose: () => void };

/** Records today's visit for one or several dogs. It is open while it is mounted. */
export function VisitSheet({ placeId, onClose }: VisitSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dogsQuery = useDogsQuery();
  const { dogs, selectedDog } = useDogSelection();
  const [toggledDogIds, setToggledDogIds] = useState<string[]>();
  const [earnedTitles, setEarnedTitles] = useState<EarnedTitle[]>([]);
  const summaries = useVisitSummaries(placeId);
  const findSummary = (dog: Dog) => summaries?.find(({ dogId }) => dogId === dog.id);
  const selectedDogIds = toggledDogIds ?? (selectedDog ? [selectedDog.id] : []);
  const visitingDogs = dogs.filter(
    (dog) => selectedDogIds.includes(dog.id) && !findSummary(dog)?.hasVisitedToday,
  );

  const visitMutation = useMutation({
    mutationFn: () => recordVisits(placeId, visitingDogs),
    onSuccess(visits) {
      const countedDogs = visits.filter((visit) => visit.isCounted).map((visit) => visit.dog);
      const newTitles = visits.flatMap(({ dog, newTitle, visitCount }) =>
        newTitle ? { dog, title: newTitle, visitCount } : [],
      );
      showToast(
        countedDogs.length > 0
          ? t('visits.recorded', { names: joinDogNames(countedDogs) })
          : t('visits.alreadyRecorded'),
      );
      if (newTitles.length > 0) setEarnedTitles(newTitles);
      else onClose();
    },
  });

  function addDog(): void {
    onClose();
    navigation.navigate('DogEditor', {});
  }

  function openCard(dog: Dog): void {
    onClose();
    navigation.navigate('PhotoCard', { dogId: dog.id, placeId });
  }

  function renderDog(dog: Dog): ReactElement {
    const summary = findSummary(dog);
    const hasVisitedToday = summary?.hasVisitedToday ?? false;
    return (
      <DogOptionRow
        key={dog.id}
        role="checkbox"
        avatar={<DogAvatar dog={dog} size={48} />}
        title={dog.name}
        description={joinMetadata(
          summary
            ? t('visits.count', { count: summary.visitCount })
            : summaries && t('visits.first'),
          hasVisitedToday && t('visits.today'),
        )}
        isChecked={hasVisitedToday || selectedDogIds.includes(dog.id)}
        isDisabled={hasVisitedToday}
        onPress={() => setToggledDogIds(xor(selectedDogIds, [dog.id]))}
      />
    );
  }

  if (earnedTitles.length > 0) {
    return (
      <Sheet isVisible onClose={onClose} title={t('photoCards.celebration.title')}>
        <TitleCelebration earnedTitles={earnedTitles} onOpenCard={openCard} />
      </Sheet>
    );
  }
  return (
    <Sheet isVisible onClose={onClose} title={t('visits.title')}>
      <QueryBoundary query={dogsQuery} errorTitle={t('dogs.loadFailed')} isCompact>
        {() =>
          dogs.length === 0 ? (
            <StateMessage
              title={t('visits.noDogs')}
              action={{ label: t('dogs.add'), onPress: addDog }}
              isCompact
            />
          ) : (
            <>
              <Text variant="bodySmall" color="textSecondary">
                {t('visits.description')}
              </Text>
              <View>{dogs.map(renderDog)}</View>
              {visitMutation.isError && (
                <Banner tone="danger" message={getErrorMessage(visitMutation.error)} />
              )}
              <Button
                label={t('visits.submit')}
                icon="paw"
                isBusy={visitMutation.isPending}
                isDisabled={visitingDogs.length === 0}
                onPress={visitMutation.mutate}
              />
            </>
          )
        }
      </QueryBoundary>
    </Sheet>
  );
}
