import { Text } from 'react-native-svg';
import { colors, fonts } from '../../constants';
import { LABEL_FONT_SIZE } from './getChartLayout';

export default function ChartLabel(textProps) {
  return (
    <Text
      fill={colors.textSecondary}
      fontFamily={fonts.medium}
      fontSize={LABEL_FONT_SIZE}
      {...textProps}
    />
  );
}
