import PerksScreen from './PerksScreen';
import SolarScreen from './SolarScreen';

export default [
  { name: 'Perks', component: PerksScreen },
  { name: 'Solar', component: SolarScreen },
];
