import { string } from 'yup';
import { matchesSearch, toSearchText } from './text.js';

/** US states, DC and territories by postal code. 'fips' is the id of the Census outline. */
export const US_STATES = {
  AL: { fips: '01', en: 'Alabama', es: 'Alabama' },
  AK: { fips: '02', en: 'Alaska', es: 'Alaska' },
  AS: { fips: '60', en: 'American Samoa', es: 'Samoa Americana' },
  AZ: { fips: '04', en: 'Arizona', es: 'Arizona' },
  AR: { fips: '05', en: 'Arkansas', es: 'Arkansas' },
  CA: { fips: '06', en: 'California', es: 'California' },
  CO: { fips: '08', en: 'Colorado', es: 'Colorado' },
  CT: { fips: '09', en: 'Connecticut', es: 'Connecticut' },
  DE: { fips: '10', en: 'Delaware', es: 'Delaware' },
  DC: { fips: '11', en: 'District of Columbia', es: 'Distrito de Columbia' },
  FL: { fips: '12', en: 'Florida', es: 'Florida' },
  GA: { fips: '13', en: 'Georgia', es: 'Georgia' },
  GU: { fips: '66', en: 'Guam', es: 'Guam' },
  HI: { fips: '15', en: 'Hawaii', es: 'Hawái' },
  ID: { fips: '16', en: 'Idaho', es: 'Idaho' },
  IL: { fips: '17', en: 'Illinois', es: 'Illinois' },
  IN: { fips: '18', en: 'Indiana', es: 'Indiana' },
  IA: { fips: '19', en: 'Iowa', es: 'Iowa' },
  KS: { fips: '20', en: 'Kansas', es: 'Kansas' },
  KY: { fips: '21', en: 'Kentucky', es: 'Kentucky' },
  LA: { fips: '22', en: 'Louisiana', es: 'Luisiana' },
  ME: { fips: '23', en: 'Maine', es: 'Maine' },
  MD: { fips: '24', en: 'Maryland', es: 'Maryland' },
  MA: { fips: '25', en: 'Massachusetts', es: 'Massachusetts' },
  MI: { fips: '26', en: 'Michigan', es: 'Míchigan' },
  MN: { fips: '27', en: 'Minnesota', es: 'Minnesota' },
  MS: { fips: '28', en: 'Mississippi', es: 'Misisipi' },
  MO: { fips: '29', en: 'Missouri', es: 'Misuri' },
  MT: { fips: '30', en: 'Montana', es: 'Montana' },
  NE: { fips: '31', en: 'Nebraska', es: 'Nebraska' },
  NV: { fips: '32', en: 'Nevada', es: 'Nevada' },
  NH: { fips: '33', en: 'New Hampshire', es: 'Nuevo Hampshire' },
  NJ: { fips: '34', en: 'New Jersey', es: 'Nueva Jersey' },
  NM: { fips: '35', en: 'New Mexico', es: 'Nuevo México' },
  NY: { fips: '36', en: 'New York', es: 'Nueva York' },
  NC: { fips: '37', en: 'North Carolina', es: 'Carolina del Norte' },
  ND: { fips: '38', en: 'North Dakota', es: 'Dakota del Norte' },
  MP: { fips: '69', en: 'Northern Mariana Islands', es: 'Islas Marianas del Norte' },
  OH: { fips: '39', en: 'Ohio', es: 'Ohio' },
  OK: { fips: '40', en: 'Oklahoma', es: 'Oklahoma' },
  OR: { fips: '41', en: 'Oregon', es: 'Oregón' },
  PA: { fips: '42', en: 'Pennsylvania', es: 'Pensilvania' },
  PR: { fips: '72', en: 'Puerto Rico', es: 'Puerto Rico' },
  RI: { fips: '44', en: 'Rhode Island', es: 'Rhode Island' },
  SC: { fips: '45', en: 'South Carolina', es: 'Carolina del Sur' },
  SD: { fips: '46', en: 'South Dakota', es: 'Dakota del Sur' },
  TN: { fips: '47', en: 'Tennessee', es: 'Tennessee' },
  TX: { fips: '48', en: 'Texas', es: 'Texas' },
  VI: { fips: '78', en: 'US Virgin Islands', es: 'Islas Vírgenes de EE. UU.' },
  UT: { fips: '49', en: 'Utah', es: 'Utah' },
  VT: { fips: '50', en: 'Vermont', es: 'Vermont' },
  VA: { fips: '51', en: 'Virginia', es: 'Virginia' },
  WA: { fips: '53', en: 'Washington', es: 'Washington' },
  WV: { fips: '54', en: 'West Virginia', es: 'Virginia Occidental' },
  WI: { fips: '55', en: 'Wisconsin', es: 'Wisconsin' },
  WY: { fips: '56', en: 'Wyoming', es: 'Wyoming' },
};

export const STATE_CODES = Object.keys(US_STATES);

/** A region is a state code or this value, which no license covers. */
export const OUTSIDE_US = 'outsideUS';

const REGIONS = [...STATE_CODES, OUTSIDE_US];

const REGION_NAMES = {
  ...US_STATES,
  [OUTSIDE_US]: { en: 'Outside the US', es: 'Fuera de EE. UU.' },
};

export const getRegionName = (region, language) => REGION_NAMES[region][language];

/** Matches `query` against the postal code and both names. States are sorted by name. */
export const searchRegions = (query, language) => {
  const getSortKey = state => toSearchText(getRegionName(state, language));
  const sortedStates = [...STATE_CODES].sort((first, second) =>
    getSortKey(first) < getSortKey(second) ? -1 : 1,
  );
  return [...sortedStates, OUTSIDE_US].filter(region => {
    const { en, es } = REGION_NAMES[region];
    return matchesSearch(`${region} ${en} ${es}`, query.replace(/\./g, ''));
  });
};

export const regionField = string().oneOf(REGIONS);
