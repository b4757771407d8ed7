import { LANGUAGES } from '@arnika/domain';

/** The customer's language, or else the one that the request asks for. */
export function getRequestLanguage(request) {
  const acceptedLanguages = (request.headers['accept-language'] ?? '')
    .split(',')
    .map(tag => tag.trim().slice(0, 2).toLowerCase());
  const candidates = [
    request.session?.language,
    request.body?.language,
    request.query?.language,
    ...acceptedLanguages,
  ];
  return candidates.find(language => LANGUAGES.includes(language)) ?? 'en';
}
