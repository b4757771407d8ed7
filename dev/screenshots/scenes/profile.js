/** Opens Profile and presses the buttons that have these translation keys. */
function createProfileSteps(...labelKeys) {
  return async ({ t, openTab, pressButton }) => {
    await openTab('Profile');
    for (const labelKey of labelKeys) {
      await pressButton(t(`profile.${labelKey}`));
    }
  };
}

export default [
  { name: 'profile-menu', login: 'new', run: createProfileSteps() },
  { name: 'profile-menu-ended', login: 'ended', run: createProfileSteps() },
  {
    name: 'profile-personal-data',
    login: 'standard',
    run: createProfileSteps('personalData.title'),
  },
  {
    name: 'profile-change-email',
    login: 'standard',
    run: createProfileSteps('personalData.title', 'changeEmail.title'),
  },
  {
    name: 'profile-notifications',
    login: 'standard',
    run: createProfileSteps('notifications.title'),
  },
  {
    name: 'profile-contract',
    login: 'smart',
    run: createProfileSteps('contract.title'),
  },
  {
    name: 'profile-contract-ended',
    login: 'ended',
    run: createProfileSteps('contract.title'),
  },
  {
    name: 'profile-cancellation',
    login: 'standard',
    run: createProfileSteps('cancellation.title'),
  },
  {
    name: 'profile-withdrawal',
    login: 'new',
    run: createProfileSteps('withdrawal.title', 'withdrawal.submit'),
  },
  {
    name: 'profile-deletion',
    login: 'standard',
    run: createProfileSteps('deletion.title'),
  },
  {
    name: 'profile-deletion-ended',
    login: 'ended',
    run: createProfileSteps('deletion.title'),
  },
  {
    name: 'profile-terms',
    login: 'standard',
    run: createProfileSteps('legal.pages.terms'),
  },
];
