import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { selfReportSchema } from '../../../functions/domain/outcomes/schema';
import { useSelfReportOutcome } from '../../api/services/Outcome.Service';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { showToast } from '../../store/noticeStore';
import { createClientId } from '../../utils/clientId';
import { Button, ErrorNotice, FormNumberScale, Sheet, Text } from '../ui';
import ActivityFields from './ActivityFields';

/** Repeats the activities of the last report, so that the scores stay comparable. */
const listDefaultActivities = activityNames => {
  const names = activityNames.length > 0 ? activityNames : [''];
  return names.map(name => ({ name, score: null }));
};

const SelfReportSheet = ({ instrument, activityNames, onClose }) => {
  const { t } = useTranslation();
  const selfReport = useSelfReportOutcome();
  const [clientId] = useState(createClientId);
  const {
    control,
    handleSubmit,
    setValue,
    formState: { isDirty },
  } = useSchemaForm(selfReportSchema, {
    clientId,
    instrument,
    score: null,
    activities: listDefaultActivities(activityNames),
  });

  const saveReport = handleSubmit(input =>
    selfReport.mutate(input, {
      onError: error => error.reason === 'outcomeExists' && setValue('clientId', createClientId()),
      onSuccess: () => {
        showToast(t('outcome.saved'));
        onClose();
      },
    }),
  );

  return (
    <Sheet
      title={t(`selfReport.${instrument}.title`)}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={selfReport.error} />
          <Button label={t('common.save')} isLoading={selfReport.isPending} onPress={saveReport} />
        </>
      }
    >
      <Text>{t(`selfReport.${instrument}.instructions`)}</Text>
      {instrument === 'psfs' ? (
        <ActivityFields control={control} />
      ) : (
        <FormNumberScale
          control={control}
          name="score"
          label={t('selfReport.nprs.scale')}
          min={0}
          max={10}
          minLabel={t('selfReport.nprs.minLabel')}
          maxLabel={t('selfReport.nprs.maxLabel')}
        />
      )}
    </Sheet>
  );
};

export default SelfReportSheet;
