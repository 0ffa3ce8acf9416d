import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { END_OF_DAY, WEEKDAYS } from '../../../functions/domain/visits/availability';
import { createWindowSchema } from '../../../functions/domain/visits/availabilityForms';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { describeError } from '../../utils/describeError';
import { formatWeekday } from '../../utils/formatVisitTime';
import { FormChipGroup } from '../ui';
import AvailabilityFormSheet from './AvailabilityFormSheet';
import TimeField from './TimeField';

// Time pickers have no 24:00, so they show the end of the day as this value.
const MIDNIGHT = '00:00';

const DEFAULT_HOURS = { start: '09:00', end: '17:00' };

/** Edits the window of `weekday` that has `hours`, or adds one when `hours` is undefined. */
const WindowSheet = ({ availability, weekday, hours, onClose }) => {
  const { t, i18n } = useTranslation();
  const otherWindows = availability.windows.filter(
    other => other.weekday !== weekday || other.start !== hours?.start,
  );
  const form = useSchemaForm(createWindowSchema(otherWindows), {
    weekdays: [weekday],
    ...(hours ?? DEFAULT_HOURS),
  });
  const { control } = form;
  const startControl = useController({ control, name: 'start', rules: { deps: ['end'] } });
  const endControl = useController({ control, name: 'end' });

  const buildAvailability = ({ weekdays, start, end }) => ({
    ...availability,
    windows: [...otherWindows, ...weekdays.map(day => ({ weekday: day, start, end }))],
  });

  return (
    <AvailabilityFormSheet
      title={t(hours ? 'availability.editHours' : 'availability.addHours')}
      form={form}
      buildAvailability={buildAvailability}
      availabilityAfterRemoval={hours && { ...availability, windows: otherWindows }}
      onClose={onClose}
    >
      <FormChipGroup
        control={control}
        name="weekdays"
        label={t('availability.days')}
        isMultiple
        options={WEEKDAYS.map(value => ({
          value,
          label: formatWeekday(value, i18n.language, 'ddd'),
        }))}
      />
      <TimeField
        label={t('availability.start')}
        value={startControl.field.value}
        onChange={startControl.field.onChange}
      />
      <TimeField
        label={t('availability.end')}
        value={endControl.field.value === END_OF_DAY ? MIDNIGHT : endControl.field.value}
        errorText={describeError(endControl.fieldState.error)}
        onChange={time => endControl.field.onChange(time === MIDNIGHT ? END_OF_DAY : time)}
      />
    </AvailabilityFormSheet>
  );
};

export default WindowSheet;
