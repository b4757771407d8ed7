export const colors = {
  navy: '#1A1A2E',
  charcoal: '#2E2E2E',
  nearBlack: '#141414',
  black: '#000000',
  white: '#FFFFFF',
  transparent: 'transparent',

  // gold has enough contrast on dark surfaces only; goldDark is for light ones.
  gold: '#D4B06A',
  goldLight: '#F0DDB0',
  goldDark: '#7A6020',
  // green is for bars and icons; green text on a light surface is success.
  green: '#1A7F5A',
  greenOnDark: '#4CC38A',

  page: '#FAF3E1',
  card: '#F7EBCA',
  wheat: '#F5E7C6',

  text: '#1A1A2E',
  textSecondary: '#5F5D5B',
  textOnDark: '#FFFFFF',
  textSecondaryOnDark: '#C4C4CB',

  cardBorder: 'rgba(245, 158, 11, 0.3)',
  inputBorder: '#7A756E',
  borderOnDark: 'rgba(212, 176, 106, 0.4)',
  divider: 'rgba(26, 26, 46, 0.12)',
  muted: '#8F897C',
  overlayOnDark: 'rgba(255, 255, 255, 0.14)',
  overlayOnLight: 'rgba(255, 255, 255, 0.35)',
  goldOverlay: 'rgba(212, 176, 106, 0.1)',
  backdrop: 'rgba(0, 0, 0, 0.5)',

  success: '#065F46',
  warning: '#92400E',
  info: '#1E40AF',
  error: '#991B1B',
  errorOnDark: '#FCA5A5',
  badge: '#DC2626',
};

/** The values of the `tone` prop of pills, banners, icon tiles and dialogs. */
export const tones = {
  neutral: { color: colors.goldDark, backgroundColor: colors.wheat },
  success: { color: colors.success, backgroundColor: '#D1FAE5' },
  warning: { color: colors.warning, backgroundColor: '#FEF3C7' },
  info: { color: colors.info, backgroundColor: '#DBEAFE' },
  error: { color: colors.error, backgroundColor: '#FEE2E2' },
};
