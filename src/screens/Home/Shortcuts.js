import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Icon, ScalePressable, SectionCard } from '../../components';
import { colors, LIMITED_FONT_SCALE, radii, spacing } from '../../constants';

const ICONS_BY_SCREEN = {
  Prices: 'chart-bar',
  Billing: 'calendar-sync-outline',
  Readings: 'counter',
  Referrals: 'gift-outline',
  Wallet: 'wallet-outline',
  Store: 'shopping-outline',
  Perks: 'tag-outline',
  Solar: 'solar-power-variant-outline',
  Impact: 'earth',
};

export default function Shortcuts({ contract }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLargeText = useWindowDimensions().fontScale >= LIMITED_FONT_SCALE;
  const hasHourlyPrices =
    contract.tariff === 'dynamic' && contract.status !== 'ended';
  const omittedScreen = hasHourlyPrices ? 'Billing' : 'Prices';
  const screenNames = Object.keys(ICONS_BY_SCREEN).filter(
    name => name !== omittedScreen,
  );

  return (
    <SectionCard title={t('home.explore')} icon="view-grid-outline">
      <View style={styles.grid}>
        {screenNames.map(name => (
          <ScalePressable
            key={name}
            onPress={() => navigation.navigate(name)}
            style={[styles.shortcut, hasLargeText && styles.wideShortcut]}
          >
            <View style={styles.circle}>
              <Icon name={ICONS_BY_SCREEN[name]} size={24} />
            </View>
            <AppText
              variant="caption"
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {t(`home.shortcuts.${name}`)}
            </AppText>
          </ScalePressable>
        ))}
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    backgroundColor: colors.white,
    borderRadius: radii.round,
    height: 48,
    justifyContent: 'center',
    width: 48,
  },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -spacing.sm,
    rowGap: spacing.md,
  },
  shortcut: { alignItems: 'center', gap: spacing.xs, width: '25%' },
  wideShortcut: { width: '50%' },
});
