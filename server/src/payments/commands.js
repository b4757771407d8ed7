import { formatEur } from '@arnika/domain';
import { recordFailure, recordTransfer } from './corrections.js';
import { listAllOverdueInvoices } from './queries.js';

async function printOverdueInvoices({ pool, print }) {
  const invoices = await listAllOverdueInvoices(pool);
  for (const { number, dueOn, totalEur, email } of invoices) {
    print(
      `${number}  due ${dueOn}  ${formatEur(totalEur, 'en')}  ${email ?? '(account deleted)'}`,
    );
  }
  print(`Overdue invoices: ${invoices.length}`);
}

export default function addPaymentCommands(program, createAction) {
  const payments = program
    .command('payments')
    .description('follow up and correct single payments');

  payments
    .command('overdue')
    .description('list the overdue invoices, oldest first')
    .action(createAction(printOverdueInvoices));

  payments
    .command('mark-paid')
    .description("record a manual transfer of an invoice's total")
    .argument('<invoice-number>')
    .action(
      createAction(async (context, invoiceNumber) => {
        const { number, totalEur } = await recordTransfer(
          context,
          invoiceNumber,
        );
        context.print(
          `Recorded a transfer of ${formatEur(totalEur, 'en')} for invoice ${number}.`,
        );
      }),
    );

  payments
    .command('mark-failed')
    .description('record a chargeback, or a payment that the bank rejected')
    .argument('<invoice-number>')
    .action(
      createAction(async (context, invoiceNumber) => {
        const { number } = await recordFailure(context, invoiceNumber);
        context.print(`Marked the payment of invoice ${number} as failed.`);
      }),
    );
}
