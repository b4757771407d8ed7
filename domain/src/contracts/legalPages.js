/** The legal texts that the operator provides and the app links to. */
export const LEGAL_PAGE_NAMES = ['terms', 'withdrawal', 'privacy', 'imprint'];
