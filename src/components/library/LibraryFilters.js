import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EXERCISE_AREAS } from '../../../functions/domain/library/index';
import { DISCIPLINES } from '../../../functions/domain/people';
import { listAreas } from '../../../functions/domain/plans/libraryFilters';
import {
  Button,
  ChipGroup,
  ChipStrip,
  IconButton,
  Row,
  SearchBox,
  Sheet,
  Stack,
  Text,
} from '../ui';

const SOURCES = ['all', 'own', 'archived'];

const LibraryFilters = ({ filters, matchCount, onChange }) => {
  const { t, i18n } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const updateFilters = changes => onChange({ ...filters, ...changes });
  const formatDiscipline = discipline =>
    t(discipline ? `disciplines.${discipline}` : 'library.allDisciplines');
  const summaryParts = [
    t('library.count', { count: matchCount }),
    formatDiscipline(filters.discipline),
    filters.source !== 'all' && t(`library.sources.${filters.source}`),
  ];

  return (
    <Stack>
      <Row gap="sm">
        <Stack isFlexible>
          <SearchBox
            label={t('library.search')}
            value={filters.searchText}
            onChangeText={searchText => updateFilters({ searchText })}
          />
        </Stack>
        <IconButton
          icon="tune-variant"
          variant="tinted"
          isRound
          label={t('library.filters')}
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      <ChipStrip
        label={t('library.area')}
        options={[null, ...listAreas(filters.discipline)].map(area => ({
          value: area,
          label: area ? EXERCISE_AREAS[area][i18n.language] : t('library.allAreas'),
        }))}
        value={filters.area}
        onChange={area => updateFilters({ area })}
      />
      <Text aria-live="polite" variant="small" isMuted>
        {summaryParts.filter(Boolean).join(' · ')}
      </Text>
      <Sheet
        isVisible={isSheetOpen}
        title={t('library.filters')}
        onClose={closeSheet}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
      >
        <ChipGroup
          label={t('library.source')}
          options={SOURCES.map(value => ({ value, label: t(`library.sources.${value}`) }))}
          value={filters.source}
          onChange={source => updateFilters({ source })}
        />
        <ChipGroup
          label={t('library.discipline')}
          options={[null, ...DISCIPLINES].map(value => ({ value, label: formatDiscipline(value) }))}
          value={filters.discipline}
          onChange={discipline => updateFilters({ discipline, area: null })}
        />
      </Sheet>
    </Stack>
  );
};

export default LibraryFilters;
