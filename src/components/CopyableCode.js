import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../constants';
import { usePlatform } from '../platform/PlatformContext';
import { showToast } from '../utils/toasts';
import AppText from './AppText';
import Icon from './Icon';
import ScalePressable from './ScalePressable';

/** A code in a dashed box. Pressing it copies the code. */
export default function CopyableCode({ code, isOnDark = false }) {
  const { t } = useTranslation();
  const { copyText } = usePlatform();
  const accentColor = isOnDark ? colors.gold : colors.goldDark;

  function copyCode() {
    copyText(code);
    showToast(t('referrals.codeCopied'));
  }

  return (
    <ScalePressable
      accessibilityLabel={t('referrals.copyCode', { code })}
      onPress={copyCode}
      style={[styles.box, { borderColor: accentColor }]}
    >
      <AppText
        variant={isOnDark ? 'title' : 'heading'}
        color={isOnDark ? colors.textOnDark : colors.text}
        style={styles.code}
      >
        {code}
      </AppText>
      <Icon name="content-copy" color={accentColor} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    borderRadius: radii.row,
    borderStyle: 'dashed',
    borderWidth: 1,
    flexDirection: 'row',
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
  },
  code: { flex: 1, letterSpacing: 3 },
});
