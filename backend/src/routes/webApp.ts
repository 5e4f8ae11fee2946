import compression from 'compression';
import express, { Router } from 'express';

/** The app's browser build. Every path that is not a file is one of its screens. */
export function webAppRouter(buildFolder: string): Router {
  return Router()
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
