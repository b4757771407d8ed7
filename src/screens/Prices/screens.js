import PriceAlertsScreen from './PriceAlertsScreen';
import PricesScreen from './PricesScreen';

export default [
  { name: 'Prices', component: PricesScreen },
  { name: 'PriceAlerts', component: PriceAlertsScreen },
];
