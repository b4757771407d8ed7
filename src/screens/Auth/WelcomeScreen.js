import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Button, LanguageSwitch, Row } from '../../components';
import { colors, spacing } from '../../constants';
import AuthPage from './AuthPage';
import WelcomeIllustration from './WelcomeIllustration';
import Wordmark from './Wordmark';

export default function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <AuthPage>
      <Row isSpread>
        <Wordmark />
        <LanguageSwitch />
      </Row>
      <WelcomeIllustration />
      <AppText accessibilityRole="header" variant="headline">
        {t('auth.welcome.headline')}
      </AppText>
      <AppText color={colors.textSecondary} style={styles.message}>
        {t('auth.welcome.message')}
      </AppText>
      <Button
        label={t('auth.signUp')}
        onPress={() => navigation.navigate('SignUp')}
      />
      <Button
        variant="outlined"
        label={t('auth.logIn')}
        onPress={() => navigation.navigate('LogIn')}
      />
    </AuthPage>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: spacing.md },
});
