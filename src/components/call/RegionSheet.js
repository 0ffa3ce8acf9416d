import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { getRegionName, searchRegions } from '../../../functions/domain/regions';
import { SIZES, SPACING } from '../../theme';
import { EmptyState, ListGroup, ListRow, SearchBox, Sheet, Stack } from '../ui';

const RegionSearch = ({ onChoose }) => {
  const { t, i18n } = useTranslation();
  const [query, setQuery] = useState('');
  const regions = searchRegions(query, i18n.language);

  return (
    <Stack isFlexible style={styles.search}>
      <SearchBox label={t('join.region.search')} value={query} onChangeText={setQuery} />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.results}>
        {regions.length === 0 ? (
          <EmptyState icon="map-search-outline" title={t('join.region.noMatch')} />
        ) : (
          <ListGroup>
            {regions.map(region => (
              <ListRow
                key={region}
                title={getRegionName(region, i18n.language)}
                onPress={() => onChoose(region)}
              />
            ))}
          </ListGroup>
        )}
      </ScrollView>
    </Stack>
  );
};

const RegionSheet = ({ onChoose, onClose }) => {
  const { t } = useTranslation();
  const chooseAndClose = region => {
    onClose();
    onChoose(region);
  };

  return (
    <Sheet title={t('join.region.choose')} isScrollable={false} onClose={onClose}>
      <RegionSearch onChoose={chooseAndClose} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  search: { paddingHorizontal: SIZES.gutter, paddingTop: SPACING.sm },
  results: { paddingBottom: SIZES.gutter },
});

export default RegionSheet;
