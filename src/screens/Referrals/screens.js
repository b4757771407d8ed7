import ReferralsScreen from './ReferralsScreen';

export default [{ name: 'Referrals', component: ReferralsScreen }];
