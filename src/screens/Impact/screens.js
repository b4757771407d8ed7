import ImpactScreen from './ImpactScreen';

export default [{ name: 'Impact', component: ImpactScreen }];
