/** A phone number without separators, and without the "(0)" of "+49 (0)30". */
export function normalizePhone(text) {
  return text
    .replace(/[\s./–-]/g, '')
    .replace(/^((?:\+|00)\d+)\(0\)/, '$1')
    .replace(/[()]/g, '');
}

/** A violation unless text is a phone number with its area or country code. */
export function validatePhone(text) {
  return /^(\+|00?)[1-9]\d{5,14}$/.test(normalizePhone(text))
    ? null
    : { code: 'PHONE_INVALID', field: 'phone' };
}

/** A violation unless the customer agrees that the partner gets their data. */
export function validateLeadConsent(hasConsented) {
  return hasConsented
    ? null
    : { code: 'LEAD_CONSENT_REQUIRED', field: 'hasConsented' };
}

/** The first violation in a request for contact. Only a call needs a phone number. */
export function validateSolarLead({ phonePreferred, phone, hasConsented }) {
  const phoneViolation = phonePreferred ? validatePhone(phone ?? '') : null;
  return phoneViolation ?? validateLeadConsent(hasConsented);
}

const NO_MATCH = -1;

function getMatchLength({ regions }, postcode) {
  const matches = regions.filter(prefix => postcode.startsWith(prefix));
  return Math.max(NO_MATCH, ...matches.map(prefix => prefix.length));
}

/**
 * Adds `servesPostcode` to partners whose `regions` are postcode prefixes, and
 * orders them by their longest matching prefix: local, nationwide, elsewhere.
 */
export function rankSolarPartners(partners, postcode) {
  return partners
    .map(partner => ({
      ...partner,
      servesPostcode: getMatchLength(partner, postcode) !== NO_MATCH,
    }))
    .sort(
      (first, second) =>
        getMatchLength(second, postcode) - getMatchLength(first, postcode),
    );
}
