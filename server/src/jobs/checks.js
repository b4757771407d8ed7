import { summarizeFailedJobs } from './failedJobs.js';
import { isWorkerRunning } from './heartbeats.js';

function describeFailures({ name, jobCount, exhaustedCount, lastError }) {
  const finding = `Failed jobs: ${jobCount} of ${name}, with "${lastError}"`;
  return exhaustedCount === 0
    ? finding
    : `${finding}; ${exhaustedCount} without attempts left: run "jobs retry" or "jobs discard ${name}"`;
}

export default async function checkJobs({ pool }) {
  const findings = (await summarizeFailedJobs(pool)).map(describeFailures);
  if (!(await isWorkerRunning(pool))) {
    findings.push(
      'No worker is running, so no e-mail or invoice goes out: start "npm run worker"',
    );
  }
  return findings;
}
