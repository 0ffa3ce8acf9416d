import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_ACTIVITY_COUNT } from '../../../functions/domain/outcomes/schema';
import { Button, FormNumberScale, FormTextField, IconButton, Stack } from '../ui';

const ActivityFields = ({ control }) => {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'activities' });

  return (
    <Stack gap="xxl">
      {fields.map((field, index) => (
        <Stack key={field.id}>
          <FormTextField
            control={control}
            name={`activities.${index}.name`}
            label={t('selfReport.psfs.activity', { number: index + 1 })}
            trailing={
              fields.length > 1 && (
                <IconButton
                  icon="trash-can-outline"
                  variant="plain"
                  label={t('selfReport.psfs.remove', { number: index + 1 })}
                  onPress={() => remove(index)}
                />
              )
            }
          />
          <FormNumberScale
            control={control}
            name={`activities.${index}.score`}
            label={t('selfReport.psfs.scale')}
            min={0}
            max={10}
            minLabel={t('selfReport.psfs.minLabel')}
            maxLabel={t('selfReport.psfs.maxLabel')}
          />
        </Stack>
      ))}
      {fields.length < MAX_ACTIVITY_COUNT && (
        <Button
          variant="tinted"
          icon="plus"
          label={t('selfReport.psfs.add')}
          onPress={() => append({ name: '', score: null })}
        />
      )}
    </Stack>
  );
};

export default ActivityFields;
