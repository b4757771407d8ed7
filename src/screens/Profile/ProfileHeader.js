import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Avatar, Row } from '../../components';
import { colors, LIMITED_FONT_SCALE, radii, spacing } from '../../constants';

export default function ProfileHeader({ customer, contract }) {
  const { t } = useTranslation();
  return (
    <Row gap={spacing.lg} style={styles.header}>
      <View style={styles.ring}>
        <Avatar name={customer.name} size={60} />
      </View>
      <View style={styles.text}>
        <AppText variant="title" color={colors.textOnDark} numberOfLines={2}>
          {customer.name ?? t('profile.account')}
        </AppText>
        <AppText
          variant="label"
          color={colors.textSecondaryOnDark}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {customer.email}
        </AppText>
        {contract && (
          <AppText
            variant="caption"
            isBold
            color={colors.gold}
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {t('profile.contractNumber', contract)}
          </AppText>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.xs },
  ring: {
    borderColor: colors.borderOnDark,
    borderRadius: radii.round,
    borderWidth: 2,
    padding: spacing.xs,
  },
  text: { flex: 1, gap: 2 },
});
