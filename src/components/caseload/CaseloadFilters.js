import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { CASELOAD_FILTERS } from '../../../functions/domain/monitoring/caseload';
import { Chip, Row } from '../ui';

const CaseloadFilters = ({ patients, value, onChange }) => {
  const { t } = useTranslation();
  const options = Object.entries(CASELOAD_FILTERS)
    .map(([filter, isMatch]) => ({ filter, matchCount: patients.filter(isMatch).length }))
    .filter(({ filter, matchCount }) => matchCount > 0 || filter === value);
  if (options.length === 1) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <Row role="radiogroup" aria-label={t('caseload.filterLabel')} gap="sm">
        {options.map(({ filter, matchCount }) => (
          <Chip
            key={filter}
            label={t(`caseload.filters.${filter}`, { matchCount })}
            isSelected={filter === value}
            onPress={() => onChange(filter)}
          />
        ))}
      </Row>
    </ScrollView>
  );
};

export default CaseloadFilters;
