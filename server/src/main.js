import { buildApp } from './app.js';
import { closeContext, createProductionContext } from './productionContext.js';
import { runProcess, waitForShutdownSignal } from './runProcess.js';

await runProcess(async () => {
  const context = createProductionContext();
  const app = await buildApp(context);
  await app.listen({ host: context.config.host, port: context.config.port });

  await waitForShutdownSignal();
  context.logger.info('Shutting down');
  await app.close();
  await closeContext(context);
});
