import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText, Gradient, Icon, Row, ScalePressable } from '../components';
import { colors, radii, sizes, spacing } from '../constants';

const TAB_ICONS = {
  Home: 'home',
  Usage: 'chart-bar',
  Devices: 'ev-station',
  Billing: 'receipt-text',
  Profile: 'account',
};

// VoiceOver ignores 'tablist', and Android throws on 'tabbar'.
const TAB_BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

function TabButton({ tabName, isSelected, onPress }) {
  const { t } = useTranslation();
  const label = t(`common.tabs.${tabName}`);
  return (
    <ScalePressable
      accessibilityRole="tab"
      accessibilityLabel={label}
      // Like the system's tab bars, it keeps its text size and magnifies on a long press.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={styles.iconTile}>
        {isSelected && (
          <Gradient startColor={colors.goldLight} endColor={colors.gold} />
        )}
        <Icon
          name={TAB_ICONS[tabName]}
          size={22}
          color={isSelected ? colors.nearBlack : colors.textSecondaryOnDark}
        />
      </View>
      <AppText
        variant="caption"
        isBold={isSelected}
        color={isSelected ? colors.gold : colors.textSecondaryOnDark}
        allowFontScaling={false}
        numberOfLines={1}
      >
        {label}
      </AppText>
    </ScalePressable>
  );
}

/** The floating pill. Screens keep clear of it through useBottomInset. */
export default function TabBar({ state, navigation, insets }) {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      onLayout={event => reportHeight(event.nativeEvent.layout.height)}
      style={[
        styles.container,
        { paddingBottom: Math.max(insets.bottom, spacing.md) },
      ]}
    >
      <Row
        accessibilityRole={TAB_BAR_ROLE}
        testID="tab-bar"
        gap={0}
        style={styles.bar}
      >
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            tabName={route.name}
            isSelected={index === state.index}
            onPress={() => navigation.navigate(route.name, route.params)}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    bottom: 0,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
    position: 'absolute',
    width: '100%',
  },
  bar: {
    backgroundColor: colors.nearBlack,
    borderColor: colors.overlayOnDark,
    borderRadius: radii.round,
    borderWidth: 1,
    paddingHorizontal: spacing.sm,
  },
  tab: { alignItems: 'center', flexGrow: 1, paddingVertical: spacing.sm },
  iconTile: {
    alignItems: 'center',
    borderRadius: radii.round,
    height: 30,
    justifyContent: 'center',
    overflow: 'hidden',
    width: sizes.touchTarget,
  },
});
