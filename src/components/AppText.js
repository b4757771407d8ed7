import { StyleSheet, Text } from 'react-native';
import { colors, fonts, LIMITED_FONT_SCALE, textVariants } from '../constants';

const LARGE_VARIANTS = ['display', 'headline', 'title'];

/** All text. variant is a key of textVariants; other props go to Text. */
export default function AppText({
  variant = 'body',
  color = colors.text,
  isBold = false,
  align,
  style,
  ...textProps
}) {
  return (
    <Text
      android_hyphenationFrequency="normal"
      maxFontSizeMultiplier={
        LARGE_VARIANTS.includes(variant) ? LIMITED_FONT_SCALE : 2
      }
      style={[
        textVariants[variant],
        isBold && styles.bold,
        { color, textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  bold: { fontFamily: fonts.bold },
});
