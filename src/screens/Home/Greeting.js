import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Avatar, Row } from '../../components';
import { colors, LIMITED_FONT_SCALE } from '../../constants';
import { useFormat } from '../../i18n/useFormat';
import { useNow } from '../../stores/clock';
import { useCustomer } from '../../stores/session';
import ChatButton from '../Chat/ChatButton';

function getDayPart(hour) {
  if (hour >= 4 && hour < 12) {
    return 'morning';
  }
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

export default function Greeting() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const name = useCustomer()?.name;
  const hour = Number(formatDate(useNow(), 'hour'));

  return (
    <Row>
      <Avatar name={name} />
      <View accessible accessibilityRole="header" style={styles.text}>
        <AppText
          variant="caption"
          color={colors.gold}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
          {t(`home.greeting.${getDayPart(hour)}`)}
        </AppText>
        <AppText
          variant="heading"
          color={colors.textOnDark}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          numberOfLines={1}
        >
          {name}
        </AppText>
      </View>
      <ChatButton />
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
