import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 740;

/** Whether decoration would push the buttons off screen or under the keyboard. */
export function useIsShortWindow() {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
