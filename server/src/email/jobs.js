import { sendEmail } from './sendEmail.js';

export default [{ name: 'sendEmail', run: sendEmail }];
