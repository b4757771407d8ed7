import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../constants';
import AppText from './AppText';
import Icon from './Icon';

/** A gold circle with the first letter of name, which may be null. */
export default function Avatar({ name, size = sizes.touchTarget }) {
  const [initial] = Array.from(name?.trim() ?? '');
  return (
    <View aria-hidden style={[styles.avatar, { height: size, width: size }]}>
      {initial ? (
        <AppText
          isBold
          allowFontScaling={false}
          style={{ fontSize: size * 0.4, lineHeight: size * 0.55 }}
        >
          {initial.toUpperCase()}
        </AppText>
      ) : (
        <Icon name="account" size={size / 2} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    backgroundColor: colors.gold,
    borderRadius: radii.round,
    justifyContent: 'center',
  },
});
