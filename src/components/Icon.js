import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { colors } from '../constants';

/** A decorative Material Design icon; the control around it carries the label. */
export default function Icon({ name, size = 20, color = colors.text, style }) {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color}
      style={style}
    />
  );
}
