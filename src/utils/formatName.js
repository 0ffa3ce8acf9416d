const HONORIFIC = /^(dra?|mrs?|ms|sra?)\.?\s+/i;

// Text after a comma is a suffix or a credential, as in "Dana Ruiz, DPT".
const splitName = name => name.split(',')[0].trim().replace(HONORIFIC, '').split(/\s+/);

export const getFirstName = name => splitName(name)[0];

export const getInitials = name => {
  const [firstWord, ...otherWords] = splitName(name);
  return [firstWord, ...otherWords.slice(-1)]
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
};
