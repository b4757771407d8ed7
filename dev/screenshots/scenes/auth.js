import { createEmailAddress } from '../../../test/helpers/customerFlows.js';

async function requestCode({ t, pressButton, fillField }, email) {
  await pressButton(t('auth.logIn'));
  await fillField(t('auth.email.label'), email);
  await pressButton(t('auth.email.submit'));
}

export default [
  { name: 'auth-welcome' },
  {
    name: 'auth-invalid-email',
    run: tools => requestCode(tools, 'mara@example'),
  },
  {
    name: 'auth-code',
    async run(tools) {
      await requestCode(tools, createEmailAddress());
      await tools.fillField(tools.t('common.code.label'), '482');
    },
  },
  {
    name: 'auth-log-out',
    login: 'standard',
    async run({ t, openTab, pressButton }) {
      await openTab('Profile');
      await pressButton(t('auth.logOut.label'));
    },
  },
];
