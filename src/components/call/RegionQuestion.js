import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getRegionName, OUTSIDE_US } from '../../../functions/domain/regions';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Chip, Notice, Row } from '../ui';
import RegionSheet from './RegionSheet';

const RegionQuestion = ({ visitLocation: { status, nearbyRegions, chooseRegion } }) => {
  const { t, i18n } = useTranslation();
  const [isListVisible, setIsListVisible] = useState(false);
  useAnnouncement(t('join.region.question'));

  return (
    <Notice
      icon="map-marker-question-outline"
      title={t('join.region.question')}
      message={t(`join.region.${status}`)}
    >
      <Row gap="sm" canWrap>
        {nearbyRegions.map(region => (
          <Chip
            key={region}
            role="button"
            label={getRegionName(region, i18n.language)}
            onPress={() => chooseRegion(region)}
          />
        ))}
        <Chip
          role="button"
          label={t(nearbyRegions.length > 0 ? 'join.region.another' : 'join.region.choose')}
          onPress={() => setIsListVisible(true)}
        />
        <Chip
          role="button"
          label={getRegionName(OUTSIDE_US, i18n.language)}
          onPress={() => chooseRegion(OUTSIDE_US)}
        />
      </Row>
      {isListVisible && (
        <RegionSheet onChoose={chooseRegion} onClose={() => setIsListVisible(false)} />
      )}
    </Notice>
  );
};

export default RegionQuestion;
