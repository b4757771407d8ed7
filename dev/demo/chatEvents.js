import { addDays, addMilliseconds, MINUTE_MS } from '@arnika/domain';
import {
  enableAgent,
  findEnabledAgent,
} from '../../server/src/agents/queries.js';
import { getHistoryPage } from '../../server/src/chat/deliverMessages.js';
import { recordReadReceipt } from '../../server/src/chat/recordReadReceipt.js';
import { sendMessage } from '../../server/src/chat/sendMessage.js';
import { TEST_LOGINS } from './testLogins.js';

// A message is [sender, minutes before the event's time, body].
const EXCHANGES = [
  {
    login: 'ended',
    dayOffset: -12,
    messages: [
      ['customer', 25, 'I have moved out. Can I still get my invoices?'],
      [
        'agent',
        14,
        'Yes. Your log-in keeps working, and every invoice stays under Billing. All the best in your new home!',
      ],
    ],
  },
  {
    login: 'smart',
    dayOffset: -1,
    messages: [
      ['customer', 48, "When do tomorrow's prices come out?"],
      [
        'agent',
        44,
        'Hi Jonas, the exchange publishes them around 13:00. Your charging plan updates by itself as soon as they are in.',
      ],
    ],
  },
  {
    login: 'standard',
    dayOffset: -1,
    messages: [
      [
        'customer',
        31,
        'My meter shows two numbers, 1.8.0 and 2.8.0. Which one do you need?',
      ],
      [
        'agent',
        27,
        'Hi Mara, please enter 1.8.0. That is the electricity you have used.',
      ],
      ['customer', 25, 'Thanks! And how often?'],
    ],
  },
  {
    login: 'standard',
    dayOffset: 0,
    messages: [
      [
        'agent',
        95,
        'Once a month is ideal. It keeps your forecast accurate, and we will remind you on Home.',
      ],
    ],
  },
  {
    login: 'overdue',
    dayOffset: 0,
    messages: [
      [
        'customer',
        74,
        'The app says my last payment failed. My bank sent me a new card last week.',
      ],
      [
        'customer',
        73,
        'Will you try again by yourselves once I have entered it?',
      ],
    ],
  },
  {
    login: 'smart',
    dayOffset: 0,
    messages: [
      [
        'customer',
        6,
        'We are getting a heat pump soon. Should I raise my deposit now or wait?',
      ],
    ],
  },
];

async function readMessage(context, { customerId, sender }) {
  const reader = sender === 'agent' ? 'customer' : 'agent';
  await getHistoryPage(context, { customerId, reader });
  await recordReadReceipt(context, { customerId, reader });
}

/** Today's messages stay unread. */
async function replayExchange(context, customerId, { dayOffset, messages }) {
  const { pool, clock } = context;
  await enableAgent(pool, TEST_LOGINS.agent.email, clock.now());
  const agent = await findEnabledAgent(pool, TEST_LOGINS.agent.email);
  for (const [sender, ageMinutes, body] of messages) {
    const sentAt = addMilliseconds(clock.now(), -ageMinutes * MINUTE_MS);
    const message = await sendMessage(
      { ...context, clock: { now: () => sentAt } },
      { customerId, agentId: sender === 'agent' ? agent.id : null, body },
    );
    if (dayOffset < 0) {
      await readMessage(context, message);
    }
  }
}

/** The test agent and their conversations with the demo customers. */
export function listChatEvents(today) {
  return EXCHANGES.map(exchange => ({
    date: addDays(today, exchange.dayOffset),
    run: (context, customers) =>
      replayExchange(context, customers[exchange.login].id, exchange),
  }));
}
