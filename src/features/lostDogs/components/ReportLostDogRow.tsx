import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common';

import { useOpenReports } from '../queries';

/** The dog profile's entry: the dog's open report, or the form for a new one. */
export function ReportLostDogRow({ dogId }: { dogId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openReport = useOpenReports().find((report) => report.dog.id === dogId);
  return (
    <ListRow
      icon="megaphone"
      tone="danger"
      title={t(openReport ? 'lostDogs.viewOpenReport' : 'lostDogs.reportAction')}
      description={t(
        openReport ? 'lostDogs.viewOpenReportDescription' : 'lostDogs.reportActionDescription',
      )}
      onPress={() =>
        openReport
          ? navigation.navigate('LostReport', { reportId: openReport.id })
          : navigation.navigate('ReportLostDog', { dogId })
      }
    />
  );
}
