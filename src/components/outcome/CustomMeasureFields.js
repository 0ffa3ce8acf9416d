import { useTranslation } from 'react-i18next';
import { Card, FormChipGroup, FormTextField } from '../ui';

const CustomMeasureFields = ({ control }) => {
  const { t } = useTranslation();
  const directionOptions = ['higher', 'lower'].map(value => ({
    value,
    label: t(`outcome.direction.${value}`),
  }));

  return (
    <Card>
      <FormTextField
        control={control}
        name="customMeasure.name"
        label={t('outcome.custom.name')}
        hint={t('outcome.custom.example')}
      />
      <FormTextField
        control={control}
        name="customMeasure.unit"
        label={t('outcome.custom.unit')}
        autoCapitalize="none"
      />
      <FormChipGroup
        control={control}
        name="customMeasure.betterDirection"
        label={t('outcome.custom.direction')}
        options={directionOptions}
      />
    </Card>
  );
};

export default CustomMeasureFields;
