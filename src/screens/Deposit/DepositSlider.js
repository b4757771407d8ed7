import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Caption, Row } from '../../components';
import { colors, sizes } from '../../constants';
import { useFormat } from '../../i18n/useFormat';

const THUMB_SIZE = 28;

/** A slider between the deposit's limits, with a mark at the recommendation. */
export default function DepositSlider({ deposit, amountEur, onChange }) {
  const { t } = useTranslation();
  const { formatWholeEur } = useFormat();
  const { minEur, maxEur, recommendedEur } = deposit;
  const markFraction = Math.min(
    (recommendedEur - minEur) / (maxEur - minEur),
    1,
  );

  return (
    <View>
      <View style={styles.markTrack}>
        <View style={[styles.mark, { left: `${markFraction * 100}%` }]} />
      </View>
      <Slider
        accessibilityLabel={t('deposit.slider')}
        accessibilityValue={{ text: formatWholeEur(amountEur) }}
        minimumValue={minEur}
        maximumValue={maxEur}
        step={1}
        value={amountEur}
        onValueChange={value => onChange(Math.round(value))}
        tapToSeek
        minimumTrackTintColor={colors.navy}
        maximumTrackTintColor={colors.muted}
        thumbTintColor={colors.navy}
        thumbSize={THUMB_SIZE}
        style={styles.slider}
      />
      <Row isSpread>
        <Caption>{formatWholeEur(minEur)}</Caption>
        <Caption>{formatWholeEur(maxEur)}</Caption>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    backgroundColor: colors.green,
    borderRadius: 2,
    height: 36,
    marginLeft: -1.5,
    width: 3,
  },
  markTrack: {
    height: sizes.touchTarget,
    justifyContent: 'center',
    left: THUMB_SIZE / 2,
    position: 'absolute',
    right: THUMB_SIZE / 2,
  },
  slider: { height: sizes.touchTarget },
});
