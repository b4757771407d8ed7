import { discardExhaustedJobs, retryFailedJobs } from './failedJobs.js';

export default function addJobCommands(program, createAction) {
  const jobs = program
    .command('jobs')
    .description('handle the failed jobs that "checks run" reports');

  jobs
    .command('retry')
    .description('run every failed job again now')
    .action(
      createAction(async ({ pool, print }) => {
        print(`Jobs queued again: ${await retryFailedJobs(pool)}`);
      }),
    );

  jobs
    .command('discard')
    .description('delete jobs that have no attempts left')
    .argument('<name>', 'such as sendEmail')
    .action(
      createAction(async ({ pool, print }, name) => {
        print(`Jobs discarded: ${await discardExhaustedJobs(pool, name)}`);
      }),
    );
}
