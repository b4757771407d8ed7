import { replanCharging } from './replanCharging.js';

export default [{ name: 'replanCharging', run: replanCharging }];
