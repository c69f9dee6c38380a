import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PROFILE_ELEMENT_ID, type MakerProfile } from '@companion/domain';
import type { FastifyReply } from 'fastify';
import type { ServerContext, ServerFeature } from '../../feature.ts';
import { sendProblem } from '../../http/problem.ts';

const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+(\.br)?$/;

/** Where a miss is an error. A script of an older build that was answered with the page would fail obscurely. */
const NOT_A_SCREEN = /^\/(api|auth|assets|_expo)([/?]|$)/;

function withProfile(page: string, profile: MakerProfile): string {
  // With no `<` in it, the text cannot end its element.
  const json = JSON.stringify(profile).replaceAll('<', '\\u003c');
  const element = `<script type="application/json" id="${PROFILE_ELEMENT_ID}">${json}</script>`;
  return page.replace('</head>', (end) => element + end);
}

/** Read each time, so that a new build is served without a restart. */
async function sendApp(reply: FastifyReply, { settings, profile }: ServerContext): Promise<FastifyReply> {
  reply.header('cache-control', 'no-cache');
  try {
    const page = await readFile(join(settings.WEB_DIR, 'index.html'), 'utf8');
    return reply.type('text/html; charset=utf-8').send(withProfile(page, profile));
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
    return reply.code(503).send('The API is running, but the web app is not built. Run "npm run setup", then reload.');
  }
}

export const webAppFeature: ServerFeature = {
  async routes(app, context): Promise<void> {
    await app.register(import('@fastify/static'), {
      root: context.settings.WEB_DIR,
      suppressWarning: true,
      index: false,
      // The build files its libraries' assets under `.pnpm`.
      dotfiles: 'allow',
      preCompressed: true,
      acceptRanges: false,
      cacheControl: false,
      allowedPath: (path) => !path.endsWith('/') && !/^\/(api\/|auth\/|index\.html$)/.test(path),
      setHeaders(reply, path) {
        reply.header('cache-control', HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    });
    app.setNotFoundHandler(async (request, reply) => {
      const isScreen = ['GET', 'HEAD'].includes(request.method) && !NOT_A_SCREEN.test(request.url);
      return isScreen ? sendApp(reply, context) : sendProblem(reply, 404, 'There is nothing at this address.');
    });
  },
};
