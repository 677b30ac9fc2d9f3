import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common';
import { spacing } from '@/constants';
import { dialPhoneNumber } from '@/features/places/externalLinks';

import { useEndReport } from '../hooks/useEndReport';
import { useReportSharing } from '../hooks/useReportSharing';
import type { LostReport } from '../queries';

/** The pinned buttons of an open report, for its care team. */
export function CareTeamActions({ report }: { report: LostReport }): ReactElement {
  const { t } = useTranslation();
  const { confirmFound, isPending } = useEndReport(report);
  const { shareFlyer, isSharingFlyer } = useReportSharing(report);
  return (
    <View style={styles.row}>
      <Button
        label={t('lostDogs.detail.markFound')}
        variant="secondary"
        isBusy={isPending}
        onPress={confirmFound}
        style={styles.wideButton}
      />
      {report.flyerUrl ? (
        <Button
          label={t('lostDogs.flyer.share')}
          isBusy={isSharingFlyer}
          onPress={shareFlyer}
          style={styles.wideButton}
        />
      ) : null}
    </View>
  );
}

/** The pinned buttons of an open report, for everybody else. */
export function NeighborActions({ report }: { report: LostReport }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { phoneNumber } = report;
  return (
    <View style={styles.row}>
      {phoneNumber ? (
        <Button
          label={t('lostDogs.detail.call')}
          icon="call"
          variant="secondary"
          onPress={() => dialPhoneNumber(phoneNumber)}
        />
      ) : null}
      <Button
        label={t('lostDogs.sightings.formTitle')}
        variant="danger"
        onPress={() => navigation.navigate('ReportSighting', { reportId: report.id })}
        style={styles.wideButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  wideButton: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});
