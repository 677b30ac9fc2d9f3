import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUnsavedChangesGuard } from '@/components/form';
import { FormScreen } from '@/components/layout';
import { api } from '@/services/api/client';
import { getErrorMessage } from '@/services/api/errors';
import { setFieldErrors } from '@/services/api/fieldErrors';

import { LostReportBoundary } from '../components/LostReportBoundary';
import { ReportTextFields } from '../components/ReportTextFields';
import { reportTextsSchema } from '../formSchemas';
import { cacheReport, createReportParams, type LostReport } from '../queries';

function ReportTextsForm({ report }: { report: LostReport }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { landmark, description, contact } = report;
  const form = useForm({
    resolver: zodResolver(reportTextsSchema),
    mode: 'onTouched',
    defaultValues: { landmark, description, contact },
  });
  const { disableGuard } = useUnsavedChangesGuard(form.formState.isDirty);
  const update = api.useMutation('put', '/lost-reports/{report_id}/texts', {
    onSuccess: (updatedReport) => {
      cacheReport(updatedReport);
      disableGuard();
      navigation.goBack();
    },
    onError: (error) => setFieldErrors(error, form),
  });
  return (
    <FormScreen
      title={t('lostDogs.form.editTitle')}
      submitLabel={t('common.save')}
      onSubmit={form.handleSubmit((body) =>
        update.mutate({ ...createReportParams(report.id), body }),
      )}
      isSubmitting={update.isPending}
      submitError={update.isError ? getErrorMessage(update.error) : undefined}
    >
      <ReportTextFields control={form.control} />
    </FormScreen>
  );
}

export function EditLostReportScreen({
  route,
}: StaticScreenProps<{ reportId: string }>): ReactElement {
  return (
    <LostReportBoundary reportId={route.params.reportId}>
      {(report) => <ReportTextsForm report={report} />}
    </LostReportBoundary>
  );
}
