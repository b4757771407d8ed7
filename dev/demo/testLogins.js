/** The demo accounts. They log in like anyone else, with a code from the dev inbox. */
export const TEST_LOGINS = {
  standard: {
    email: 'mara@example.com',
    description: 'Standard meter, fixed tariff, over a year of readings',
  },
  smart: {
    email: 'jonas@example.com',
    description: 'Smart meter, dynamic tariff, connected devices',
  },
  overdue: {
    email: 'selin@example.com',
    description: 'Failed card payment, overdue reading',
  },
  new: { email: 'lukasz@example.com', description: 'Switch in progress' },
  ended: {
    email: 'henrike@example.com',
    description: 'Ended contract with a final invoice',
  },
  agent: {
    email: 'agent@example.com',
    description: 'Support agent, for the console',
  },
};
