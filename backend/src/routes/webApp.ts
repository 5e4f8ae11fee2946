import { finished } from 'node:stream/promises';
import compression from 'compression';
import express, { Router, type RequestHandler } from 'express';
import type { Context } from '../context/context.ts';
import { admitVisitor } from '../middleware/authenticate.ts';
import { scriptsIn } from './webScripts.ts';

/** A download holds a file or a compressor until it ends. */
function aFewAtATime(context: Context): RequestHandler {
  return async (request, response, next) => {
    const sender = await admitVisitor(context, request, '/app');
    const { webFiles, turns } = context.queues;
    await webFiles.run(sender, async () => {
      await turns.run(sender, () => next());
      await finished(response).catch(() => undefined);
    });
  };
}

/** The app's browser build. Every path that is not a file is one of its screens. */
export function webAppRouter(context: Context, buildFolder: string): Router {
  return Router()
    .use(aFewAtATime(context))
    .use('/assets', scriptsIn(`${buildFolder}/assets`))
    .use(compression())
    .use(
      '/assets',
      express.static(`${buildFolder}/assets`, {
        immutable: true,
        maxAge: '1y',
        fallthrough: false,
      }),
    )
    .use(express.static(buildFolder))
    .get('/{*screen}', (_request, response) =>
      response.sendFile('index.html', { root: buildFolder }),
    );
}
