import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../constants';
import AppText from './AppText';

const MAX_COUNT = 99;

/** An unread count, hidden at 0. Its control's label should state the count. */
export default function Badge({ count, style }) {
  if (!count) {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <AppText
        variant="caption"
        isBold
        color={colors.white}
        allowFontScaling={false}
      >
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    backgroundColor: colors.badge,
    borderRadius: radii.round,
    height: 20,
    justifyContent: 'center',
    minWidth: 20,
    paddingHorizontal: 5,
  },
});
