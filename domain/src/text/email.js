const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN = /^[\w'+-]+(\.[\w'+-]+)*@([a-z\däöüß-]+\.)+[a-z]{2,}$/;

/** An e-mail address in lower case and without spaces. */
export function normalizeEmail(text) {
  return text.replace(/\s/g, '').toLowerCase();
}

/** A violation unless text is one e-mail address. */
export function validateEmail(text) {
  const email = normalizeEmail(text);
  const isValid = email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email);
  return isValid ? null : { code: 'EMAIL_INVALID', field: 'email' };
}
