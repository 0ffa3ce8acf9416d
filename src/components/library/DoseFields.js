import { useTranslation } from 'react-i18next';
import { DOSE_MAXIMUMS } from '../../../functions/domain/plans/schema';
import { FormStepper, FormTextField, Row, Stack } from '../ui';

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
    </Stack>
  );
};

export default DoseFields;
