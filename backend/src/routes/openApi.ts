import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { endpoints, refusalSchema, type Endpoint } from '@wlc/domain';
import { z } from 'zod';
import { version } from '../../package.json';
import { backlog } from '../config/backlog.ts';

type Responses = RouteConfig['responses'];

const UPLOAD = z.object({ file: z.string().meta({ format: 'binary' }) });

function json(schema: z.ZodType): { content: Record<string, { schema: z.ZodType }> } {
  return { content: { 'application/json': { schema } } };
}

function successesOf({ reply, creates, download }: Endpoint): Responses {
  if (download) {
    return { 200: { description: 'The file', content: { [download]: {} } } };
  }
  if (!reply) {
    return { 204: { description: 'Done' } };
  }
  return {
    200: { description: creates ? 'Already there' : 'Done', ...json(reply) },
    ...(creates && { 201: { description: 'Created', ...json(reply) } }),
  };
}

function describe(operationId: string, endpoint: Endpoint): RouteConfig {
  const { method, path, summary, open, query, body, upload } = endpoint;
  const names = path.match(/(?<=\{)\w+/g) ?? [];
  return {
    operationId,
    method,
    path,
    summary,
    security: open ? [] : [{ bearer: [] }],
    request: {
      params: z.object(Object.fromEntries(names.map(name => [name, z.string()]))),
      query,
      body: upload
        ? { content: { 'multipart/form-data': { schema: UPLOAD } } }
        : body && json(body),
    },
    responses: {
      ...successesOf(endpoint),
      default: { description: 'A refusal', ...json(refusalSchema) },
    },
  };
}

type Document = ReturnType<OpenApiGeneratorV31['generateDocument']>;

function documentOf(
  ...definitions: ConstructorParameters<typeof OpenApiGeneratorV31>[0]
): Document {
  return new OpenApiGeneratorV31(definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Weight Loss Community', version },
  });
}

/** Describes one route at a time, because all of them together would hold the event loop for long. */
export async function openApiDocument(): Promise<{ openapi: string }> {
  const document = documentOf({
    type: 'component',
    componentType: 'securitySchemes',
    name: 'bearer',
    component: { type: 'http', scheme: 'bearer' },
  });
  const paths = (document.paths ??= {});
  for (const [name, endpoint] of Object.entries(endpoints)) {
    await backlog.cleared();
    const part = documentOf({ type: 'route', route: describe(name, endpoint) });
    paths[endpoint.path] = { ...paths[endpoint.path], ...part.paths?.[endpoint.path] };
    Object.assign(document.components?.schemas ?? {}, part.components?.schemas);
  }
  return document;
}
