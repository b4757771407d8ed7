import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HeroCard, ListRow, Row } from '../../components';
import { colors, radii, spacing } from '../../constants';
import { useIsShortWindow } from './useIsShortWindow';

// The shape of a typical day's prices, as percentages of the highest.
const BAR_HEIGHTS = [
  48, 42, 36, 35, 37, 46, 70, 94, 100, 88, 68, 56, 50, 49, 54, 70, 90, 98, 99,
  97, 82, 66, 57, 52,
];
const CHEAP_BAR_HEIGHT = 40;

export default function WelcomeIllustration() {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  return (
    <View style={styles.illustration}>
      <HeroCard
        tag={t('auth.welcome.renewable')}
        tagIcon="wind-turbine"
        style={styles.priceCard}
      >
        <Row
          gap={3}
          align="flex-end"
          style={isShortWindow ? styles.compactBars : styles.bars}
        >
          {BAR_HEIGHTS.map((height, hour) => (
            <View
              key={hour}
              style={[
                styles.bar,
                height < CHEAP_BAR_HEIGHT && styles.cheapBar,
                { height: `${height}%` },
              ]}
            />
          ))}
        </Row>
      </HeroCard>
      <View style={styles.promiseCard}>
        <ListRow
          icon="leaf"
          tone="success"
          title={t('auth.welcome.cancelAnyMonth')}
          caption={t('auth.welcome.weHandleTheSwitch')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  priceCard: { transform: [{ rotate: '-6deg' }], width: '88%' },
  bars: { height: 104 },
  compactBars: { height: 44 },
  bar: { backgroundColor: colors.gold, borderRadius: radii.round, flex: 1 },
  cheapBar: { backgroundColor: colors.greenOnDark },
  promiseCard: {
    alignSelf: 'flex-end',
    marginTop: -spacing.md,
    minWidth: 236,
    transform: [{ rotate: '4deg' }],
    width: '76%',
  },
});
