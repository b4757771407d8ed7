import LegalScreen from './LegalScreen';
import SignUpScreen from './SignUpScreen';

/** These screens exist with and without a session. SignUp must stay the first. */
export default [
  { name: 'SignUp', component: SignUpScreen },
  { name: 'Legal', component: LegalScreen },
];
