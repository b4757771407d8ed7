import { StyleSheet, View } from 'react-native';
import { radii, tones } from '../constants';
import Icon from './Icon';

/** An icon on a tinted square or circle. */
export default function IconTile({
  icon,
  tone = 'neutral',
  size = 42,
  isRound = false,
}) {
  const { color, backgroundColor } = tones[tone];
  const borderRadius = isRound ? radii.round : size * 0.3;
  return (
    <View
      style={[
        styles.tile,
        { backgroundColor, borderRadius, height: size, width: size },
      ]}
    >
      <Icon name={icon} size={Math.round(size / 2)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
