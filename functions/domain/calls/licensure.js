export const listLicenseStates = therapist => [
  therapist.licenseState,
  ...therapist.otherLicenseStates,
];

/** Returns 'licensed', 'confirmed' (a mismatch that the therapist accepted) or 'unconfirmed'. */
export const getLicensureStatus = ({ therapist, region, confirmations }) => {
  if (listLicenseStates(therapist).includes(region)) return 'licensed';
  const isConfirmed = confirmations.some(confirmation => confirmation.region === region);
  return isConfirmed ? 'confirmed' : 'unconfirmed';
};
