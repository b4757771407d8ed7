import { formatEur } from '@arnika/domain';
import { recordFailure, recordTransfer } from './corrections.js';

export default function addPaymentCommands(program, createAction) {
  const payments = program
    .command('payments')
    .description('record what "bank import" cannot match');

  payments
    .command('mark-paid')
    .description("record a customer's transfer of an invoice's total")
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
