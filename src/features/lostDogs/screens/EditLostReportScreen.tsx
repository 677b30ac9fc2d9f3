import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormCard, useFormSubmission } from '@/components/form';
import { FormLayout } from '@/components/layout';

import { OpenReportBoundary } from '../components/OpenReportBoundary';
import { ContactField, OptionalTextFields } from '../components/ReportTextFields';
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
      <FormCard title={t('lostDogs.form.details')}>
        <ContactField control={form.control} />
        <OptionalTextFields control={form.control} />
      </FormCard>
    </FormLayout>
  );
}

export function EditLostReportScreen({
  route,
}: StaticScreenProps<{ reportId: string }>): ReactElement {
  return (
    <OpenReportBoundary reportId={route.params.reportId}>
      {(report) => <ReportTextsForm report={report} />}
    </OpenReportBoundary>
  );
}
