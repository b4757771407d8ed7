import PerksScreen from '../Partners/PerksScreen';
import SolarScreen from '../Partners/SolarScreen';
import ReferralsScreen from '../Referrals/ReferralsScreen';
import StoreScreen from '../Wallet/StoreScreen';
import WalletScreen from '../Wallet/WalletScreen';
import ImpactScreen from './ImpactScreen';

export default [
  { name: 'Referrals', component: ReferralsScreen },
  { name: 'Wallet', component: WalletScreen },
  { name: 'Store', component: StoreScreen },
  { name: 'Perks', component: PerksScreen },
  { name: 'Solar', component: SolarScreen },
  { name: 'Impact', component: ImpactScreen },
];
