import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Banner, IconButton, QueryBoundary, SkeletonList, StateMessage } from '@/components/common';
import { ScrollScreen } from '@/components/layout';
import { useNotificationPermission } from '@/features/notifications/hooks/useNotificationPermission';

import { MedicationSummary } from '../components/MedicationSummary';
import { getMedicationsQueryOptions } from '../queries';

type MedicationsProps = StaticScreenProps<{ dogId?: string } | undefined>;

/** The medications of the dog `dogId`, or of all the user's dogs. */
export function MedicationsScreen({ route }: MedicationsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dogId = route.params?.dogId;
  const medicationsQuery = useQuery({
    ...getMedicationsQueryOptions(),
    select: ({ items }) => items.filter((medication) => !dogId || medication.dogId === dogId),
  });
  const addAction = {
    label: t('medications.add'),
    onPress: () => navigation.navigate('MedicationEditor', { dogId }),
  };
  return (
    <ScrollScreen
      title={t('medications.title')}
      headerRight={<IconButton icon="add" size={28} {...addAction} />}
      onRefresh={medicationsQuery.refetch}
    >
      <QueryBoundary
        query={medicationsQuery}
        skeleton={<SkeletonList shape="card" count={3} />}
        errorTitle={t('medications.loadFailed')}
      >
        {(medications) =>
          medications.length === 0 ? (
            <StateMessage
              title={t('medications.empty.title')}
              description={t('medications.empty.description')}
              action={addAction}
            />
          ) : (
            <>
              <ReminderPermissionBanner />
              {medications.map((medication) => (
                <MedicationSummary
                  key={medication.id}
                  medication={medication}
                  onPress={() =>
                    navigation.navigate('MedicationDetail', { medicationId: medication.id })
                  }
                />
              ))}
            </>
          )
        }
      </QueryBoundary>
    </ScrollScreen>
  );
}

function ReminderPermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === undefined || permission === 'granted') return null;
  const action =
    permission === 'denied'
      ? { label: t('common.openSettings'), onPress: () => void Linking.openSettings() }
      : { label: t('medications.enableReminders'), onPress: () => void requestPermission() };
  return (
    <Banner icon="notifications-off" message={t('medications.remindersOff')} action={action} />
  );
}
