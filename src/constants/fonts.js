// The weight is part of the family: Android ignores fontWeight for these fonts.
export const fonts = {
  medium: 'PlusJakartaSans-Medium',
  bold: 'PlusJakartaSans-Bold',
};

/** The values of AppText's `variant` prop. */
export const textVariants = {
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40 },
  headline: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 35 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 17 },
};

/** The largest system text scale for headlines and for text in fixed bars. */
export const LIMITED_FONT_SCALE = 1.3;
