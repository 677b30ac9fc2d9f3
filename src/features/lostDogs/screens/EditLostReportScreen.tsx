import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmission } from '@/components/form';
import { FormLayout } from '@/components/layout';

import { LostReportBoundary } from '../components/LostReportBoundary';
import { ReportTextFields } from '../components/ReportTextFields';
import { reportTextsSchema } from '../formSchemas';
import { updateReportTexts, type LostReport } from '../queries';

function ReportTextsForm({ report }: { report: LostReport }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { landmark, description, contact } = report;
  const form = useForm({
    resolver: zodResolver(reportTextsSchema),
    mode: 'onTouched',
    defaultValues: { landmark, description, contact },
  });
  const submission = useFormSubmission(form, {
    save: (texts) => updateReportTexts(report.id, texts),
    onSaved: () => navigation.goBack(),
  });
  return (
    <FormLayout title={t('lostDogs.form.editTitle')} submitLabel={t('common.save')} {...submission}>
      <ReportTextFields control={form.control} />
    </FormLayout>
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
