import { createNativeStackNavigator } from '@react-navigation/native-stack';
import LogInScreen from '../screens/Auth/LogInScreen';
import WelcomeScreen from '../screens/Auth/WelcomeScreen';
import billingScreens from '../screens/Billing/screens';
import chatScreens from '../screens/Chat/screens';
import devicesScreens from '../screens/Devices/screens';
import impactScreens from '../screens/Impact/screens';
import partnersScreens from '../screens/Partners/screens';
import paymentsScreens from '../screens/Payments/screens';
import priceCapScreens from '../screens/PriceCap/screens';
import pricesScreens from '../screens/Prices/screens';
import profileScreens from '../screens/Profile/screens';
import readingsScreens from '../screens/Readings/screens';
import referralsScreens from '../screens/Referrals/screens';
import signUpScreens from '../screens/SignUp/screens';
import walletScreens from '../screens/Wallet/screens';
import { useSession } from '../stores/session';
import Tabs from './Tabs';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = {
  headerShown: false,
  // On iOS 26 a drag over a chart or slider would otherwise swipe back.
  fullScreenGestureEnabled: false,
};

const welcomeScreen = { name: 'Welcome', component: WelcomeScreen };
const logInScreen = { name: 'LogIn', component: LogInScreen };
const customerScreens = [
  { name: 'Tabs', component: Tabs },
  ...billingScreens,
  ...chatScreens,
  ...devicesScreens,
  ...impactScreens,
  ...partnersScreens,
  ...paymentsScreens,
  ...priceCapScreens,
  ...pricesScreens,
  ...profileScreens,
  ...readingsScreens,
  ...referralsScreens,
  ...walletScreens,
];

// When the list changes, the stack drops the screens that are no longer in it
// and, if none is left, opens the first. Sign-up is in every list, so it stays
// mounted when its e-mail step begins the session.
const SCREENS_BY_STATUS = {
  loggedOut: [welcomeScreen, logInScreen, ...signUpScreens],
  expired: [logInScreen, welcomeScreen, ...signUpScreens],
  withoutContract: [...signUpScreens, ...customerScreens],
  withContract: [...customerScreens, ...signUpScreens],
};

function getSessionStatus({ token, expiredEmail, hasContract }) {
  if (!token) {
    return expiredEmail ? 'expired' : 'loggedOut';
  }
  return hasContract ? 'withContract' : 'withoutContract';
}

export default function RootStack() {
  const status = useSession(getSessionStatus);
  const endedSessionCount = useSession(session => session.endedSessionCount);

  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Group navigationKey={String(endedSessionCount)}>
        {SCREENS_BY_STATUS[status].map(screen => (
          <Stack.Screen key={screen.name} {...screen} />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
}
