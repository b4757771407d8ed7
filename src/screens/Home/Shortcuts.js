import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Icon,
  ScalePressable,
  SectionCard,
  useHasLargeText,
} from '../../components';
import { colors, radii, spacing } from '../../constants';

const COMMON_SHORTCUTS = [
  { name: 'readings', icon: 'counter', screen: 'Readings' },
  { name: 'referrals', icon: 'gift-outline', screen: 'Referrals' },
  { name: 'wallet', icon: 'wallet-outline', screen: 'Wallet' },
  { name: 'store', icon: 'shopping-outline', screen: 'Store' },
  { name: 'perks', icon: 'tag-outline', screen: 'Perks' },
  { name: 'solar', icon: 'solar-power-variant-outline', screen: 'Solar' },
  { name: 'impact', icon: 'earth', screen: 'Impact' },
];

function getContractShortcut({ tariff, status, endDate }) {
  if (tariff === 'dynamic' && status !== 'ended') {
    return { name: 'prices', icon: 'chart-bar', screen: 'Prices' };
  }
  return endDate
    ? { name: 'billing', icon: 'receipt-text-outline', screen: 'Billing' }
    : { name: 'deposit', icon: 'calendar-sync-outline', screen: 'Billing' };
}

export default function Shortcuts({ contract }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const shortcuts = [getContractShortcut(contract), ...COMMON_SHORTCUTS];

  return (
    <SectionCard title={t('home.explore')} icon="view-grid-outline">
      <View style={styles.grid}>
        {shortcuts.map(({ name, icon, screen }) => (
          <ScalePressable
            key={name}
            onPress={() => navigation.navigate(screen)}
            style={[styles.shortcut, hasLargeText && styles.wideShortcut]}
          >
            <View style={styles.circle}>
              <Icon name={icon} size={24} />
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
