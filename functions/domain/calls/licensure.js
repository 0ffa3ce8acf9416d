/** Returns 'licensed', 'confirmed' (a mismatch that the therapist accepted) or 'unconfirmed'. */
export const getLicensureStatus = ({ therapist, region, confirmations }) => {
  const licenseStates = [therapist.licenseState, ...therapist.otherLicenseStates];
  if (licenseStates.includes(region)) return 'licensed';
  const isConfirmed = confirmations.some(confirmation => confirmation.region === region);
  return isConfirmed ? 'confirmed' : 'unconfirmed';
};
