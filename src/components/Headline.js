import { Text } from 'react-native';
import { colors } from '../constants';
import AppText from './AppText';

/** For a Screen's topContent: text in white, then accent on a gold line. */
export default function Headline({ text, accent }) {
  const firstLine = `${text}\n`;
  return (
    <AppText
      accessibilityRole="header"
      variant="headline"
      color={colors.textOnDark}
    >
      {firstLine}
      <Text style={{ color: colors.gold }}>{accent}</Text>
    </AppText>
  );
}
