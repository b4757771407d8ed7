import { colors } from '../constants';
import AppText from './AppText';

/** Small secondary text on a light surface. Renders nothing without children. */
export default function Caption(textProps) {
  return textProps.children ? (
    <AppText variant="caption" color={colors.textSecondary} {...textProps} />
  ) : null;
}
