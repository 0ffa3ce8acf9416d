import { useTranslation } from 'react-i18next';
import { DOSE_MAXIMUMS } from '../../../functions/domain/plans/schema';
import { FormChipGroup, FormStepper, FormTextField, Row, Stack } from '../ui';

const FREQUENCY_PRESETS = [
  [3, 'dose.threeTimesWeekly'],
  [7, 'dose.daily'],
  [14, 'dose.twiceDaily'],
];

const DoseFields = ({ control }) => {
  const { t } = useTranslation();
  const getFieldProps = name => ({ control, name, label: t(`dose.fields.${name}`) });

  return (
    <Stack>
      <FormStepper {...getFieldProps('sets')} min={1} max={DOSE_MAXIMUMS.sets} />
      <Row align="flex-start">
        <Stack isFlexible>
          <FormTextField {...getFieldProps('reps')} inputMode="numeric" selectTextOnFocus />
        </Stack>
        <Stack isFlexible>
          <FormTextField {...getFieldProps('holdSec')} inputMode="numeric" selectTextOnFocus />
        </Stack>
      </Row>
      <FormStepper {...getFieldProps('timesPerWeek')} min={1} max={DOSE_MAXIMUMS.timesPerWeek} />
      <FormChipGroup
        control={control}
        name="timesPerWeek"
        options={FREQUENCY_PRESETS.map(([value, labelKey]) => ({ value, label: t(labelKey) }))}
      />
    </Stack>
  );
};

export default DoseFields;
