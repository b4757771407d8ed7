import StoreScreen from './StoreScreen';
import WalletScreen from './WalletScreen';

export default [
  { name: 'Wallet', component: WalletScreen },
  { name: 'Store', component: StoreScreen },
];
