import i18n from '../config/i18n';

/** The everyday name of a US zone, or the city of any other. */
export const formatTimeZone = timeZone =>
  i18n.t([`timeZones.${timeZone}`, 'timeZones.other'], {
    city: timeZone.split('/').pop().replace(/_/g, ' '),
  });
