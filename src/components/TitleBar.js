import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, LIMITED_FONT_SCALE, sizes, spacing } from '../constants';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';

/** Screen's top row: back button, title and one action. */
export default function TitleBar({ title, action, onBack }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const hasPreviousScreen = useNavigationState(
    ({ type, routes }) => type === 'stack' && routes[0].key !== route.key,
  );
  const goBack =
    onBack === undefined && hasPreviousScreen ? navigation.goBack : onBack;

  return (
    <Row gap={spacing.sm}>
      <View style={styles.side}>
        {goBack && (
          <IconButton
            icon="chevron-left"
            label={t('common.back')}
            onPress={goBack}
          />
        )}
      </View>
      <AppText
        accessibilityRole="header"
        variant="heading"
        align="center"
        color={colors.textOnDark}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.side}>{action && <IconButton {...action} />}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  side: { height: sizes.touchTarget, width: sizes.touchTarget },
  title: { flex: 1 },
});
