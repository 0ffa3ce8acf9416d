import { useTranslation } from 'react-i18next';
import { isPlanInForce } from '../../../functions/domain/plans/schedule';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { getFirstName } from '../../utils/formatName';
import { Card, FormDateField, FormTextField, Notice, SectionTitle, Text } from '../ui';

const PlanDetailsSection = ({ control, patient, basePlan, today }) => {
  const { t, i18n } = useTranslation();
  const { formatDate } = useTimeFormat();

  return (
    <>
      <SectionTitle title={t('planEditor.details')} />
      <Card gap="lg">
        {patient.language !== i18n.language && (
          <Notice
            icon="translate"
            message={t(`planEditor.patientLanguage.${patient.language}`, {
              name: getFirstName(patient.name),
            })}
          />
        )}
        <FormTextField
          control={control}
          name="precautions"
          label={t('plans.precautions')}
          hint={t('planEditor.precautionsHint')}
          multiline
        />
        {basePlan && isPlanInForce(basePlan, today) ? (
          <Text>{t('planEditor.started', { date: formatDate(basePlan.startDate) })}</Text>
        ) : (
          <FormDateField
            control={control}
            name="startDate"
            label={t('planEditor.startDate')}
            minimumDate={today}
          />
        )}
        <FormDateField
          control={control}
          name="endDate"
          label={t('planEditor.endDate')}
          hint={t('planEditor.endDateHint')}
          minimumDate={today}
        />
      </Card>
    </>
  );
};

export default PlanDetailsSection;
