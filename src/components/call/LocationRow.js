import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getRegionName } from '../../../functions/domain/regions';
import { COLORS } from '../../theme';
import { ListRow, Text } from '../ui';
import ReadinessIcon from './ReadinessIcon';
import RegionSheet from './RegionSheet';

/** Pressing the row corrects a self-reported state. A state from the device cannot be changed. */
const LocationRow = ({ visitLocation: { status, location, chooseRegion } }) => {
  const { t, i18n } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const isKnown = status === 'known';
  const canChange = isKnown && location.source === 'selfReported';

  return (
    <>
      <ListRow
        icon="map-marker-outline"
        title={t('join.location')}
        subtitle={
          isKnown
            ? getRegionName(location.region, i18n.language)
            : t(`join.locationStatus.${status}`)
        }
        trailing={
          canChange ? (
            <Text variant="smallStrong" color={COLORS.action}>
              {t('common.edit')}
            </Text>
          ) : (
            <ReadinessIcon isChecking={status === 'locating'} isReady={isKnown} />
          )
        }
        onPress={canChange ? () => setIsChoosing(true) : undefined}
      />
      {isChoosing && <RegionSheet onChoose={chooseRegion} onClose={() => setIsChoosing(false)} />}
    </>
  );
};

export default LocationRow;
