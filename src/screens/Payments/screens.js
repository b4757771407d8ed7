import PaymentMethodScreen from './PaymentMethodScreen';
import RefundAccountScreen from './RefundAccountScreen';

export default [
  { name: 'PaymentMethod', component: PaymentMethodScreen },
  { name: 'RefundAccount', component: RefundAccountScreen },
];
