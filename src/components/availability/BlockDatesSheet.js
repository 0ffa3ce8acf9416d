import { useTranslation } from 'react-i18next';
import { listDates } from '../../../functions/domain/monitoring/dates';
import { createBlockedRangeSchema } from '../../../functions/domain/visits/availabilityForms';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { FormDateField } from '../ui';
import AvailabilityFormSheet from './AvailabilityFormSheet';

const BlockDatesSheet = ({ windows, blockedDates, today, onClose }) => {
  const { t } = useTranslation();
  const form = useSchemaForm(
    createBlockedRangeSchema({ today, blockedCount: blockedDates.length }),
    { fromDate: '', toDate: '' },
  );

  const buildAvailability = ({ fromDate, toDate }) => {
    const addedDates = listDates(fromDate, toDate || fromDate);
    return { windows, blockedDates: [...new Set([...blockedDates, ...addedDates])].sort() };
  };

  return (
    <AvailabilityFormSheet
      title={t('availability.blockDates')}
      form={form}
      buildAvailability={buildAvailability}
      onClose={onClose}
    >
      <FormDateField
        control={form.control}
        name="fromDate"
        label={t('availability.fromDate')}
        minimumDate={today}
      />
      <FormDateField
        control={form.control}
        name="toDate"
        label={t('availability.toDate')}
        hint={t('availability.toDateHint')}
        minimumDate={today}
      />
    </AvailabilityFormSheet>
  );
};

export default BlockDatesSheet;
