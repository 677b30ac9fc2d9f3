import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common';
import type { SheetAction } from '@/components/modal';
import { spacing } from '@/constants';
import { ContentMenu } from '@/features/moderation/components/ContentMenu';
import { dialPhoneNumber } from '@/features/places/externalLinks';

import { useEndReport } from '../hooks/useEndReport';
import type { LostReport } from '../queries';

/** The header menu. A reporter who has left the care team can still close the report. */
export function ReportMenu({ report }: { report: LostReport }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmClose } = useEndReport(report);
  const editAction: SheetAction = {
    label: t('common.edit'),
    icon: 'create-outline',
    onPress: () => navigation.navigate('EditLostReport', { reportId: report.id }),
  };
  const closeAction: SheetAction = {
    label: t('lostDogs.detail.close'),
    icon: 'close-circle-outline',
    isDestructive: true,
    onPress: confirmClose,
  };
  const openReportActions = report.isCareTeam ? [editAction, closeAction] : [closeAction];
  return (
    <ContentMenu
      contentType="lost_report"
      content={{ ...report, isAuthor: report.isCareTeam || report.isAuthor }}
      authorActions={report.status === 'open' ? openReportActions : []}
      onBlocked={navigation.goBack}
    />
  );
}

/** The pinned buttons of an open report. */
export function ReportActions({ report }: { report: LostReport }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmFound, isPending } = useEndReport(report);
  const { phoneNumber } = report;
  if (report.isCareTeam) {
    return (
      <Button
        label={t('lostDogs.detail.markFound')}
        icon="heart"
        isBusy={isPending}
        onPress={confirmFound}
      />
    );
  }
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
        icon="eye"
        variant="danger"
        onPress={() => navigation.navigate('ReportSighting', { reportId: report.id })}
        style={styles.mainButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  mainButton: { flex: 1 },
});
