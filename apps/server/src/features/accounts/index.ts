import type { ServerFeature } from '../../feature.ts';

export { carryAccounts, type Carried } from './carry-over.ts';

export const accountsFeature: ServerFeature = {
  async routes(app, context): Promise<void> {
    // Loaded here, so that the operator's other commands start without them.
    const [{ serveAccountCalls }, { serveAccountPages }, { sweepRegularly }] = await Promise.all([
      import('./routes.ts'),
      import('./pages/index.ts'),
      import('./sweep.ts'),
    ]);
    await serveAccountCalls(app, context);
    await app.register(async (pages) => serveAccountPages(pages, context));
    sweepRegularly(app, context);
  },
};
