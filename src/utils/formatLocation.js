import { getRegionName } from '../../functions/domain/regions';
import i18n from '../config/i18n';

/** The patient's region and how it was found: "Ohio (self-reported)". */
export const formatLocation = ({ region, source }) =>
  i18n.t(`call.locationSource.${source}`, { region: getRegionName(region, i18n.language) });
