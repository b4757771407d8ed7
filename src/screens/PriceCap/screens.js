import PriceCapScreen from './PriceCapScreen';

export default [{ name: 'PriceCap', component: PriceCapScreen }];
