import { useTranslation } from 'react-i18next';
import { CASELOAD_FILTERS } from '../../../functions/domain/monitoring/caseload';
import { ChipStrip } from '../ui';

const CaseloadFilters = ({ patients, value, onChange }) => {
  const { t } = useTranslation();
  const options = Object.entries(CASELOAD_FILTERS)
    .map(([filter, isMatch]) => ({ filter, matchCount: patients.filter(isMatch).length }))
    .filter(({ filter, matchCount }) => matchCount > 0 || filter === value);
  if (options.length === 1) return null;
  return (
    <ChipStrip
      label={t('caseload.filterLabel')}
      options={options.map(({ filter, matchCount }) => ({
        value: filter,
        label: t(`caseload.filters.${filter}`, { matchCount }),
      }))}
      value={value}
      onChange={onChange}
    />
  );
};

export default CaseloadFilters;
