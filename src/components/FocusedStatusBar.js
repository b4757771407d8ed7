import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

/** Covered screens stay mounted, so only the focused one may set the style. */
export default function FocusedStatusBar({ barStyle }) {
  return useIsFocused() ? <StatusBar barStyle={barStyle} /> : null;
}
