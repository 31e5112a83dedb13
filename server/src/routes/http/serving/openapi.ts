import type * as z from 'zod';
import { api } from '#shared/api';
import { API_PREFIX, IDEMPOTENCY_HEADER, type Access, type Endpoint, type Endpoints } from '#shared/http/endpoint';
import { RefusalReply } from '#shared/http/refusal';
import { VERSION } from '../../../shared/version.ts';
import { recordSchemas, replySchemaOf, requestSchemaOf } from './openapi-schemas.ts';

const WHO_MAY: Record<Access, string> = {
  anyone: 'Open to guests. An expired token counts as none.',
  token: 'Needs a token. A curator may still owe the second factor.',
  account: 'Needs a sign-in.',
  user: 'Needs a sign-in and, to write, a finished profile, the present consent and no suspension.',
  curator: 'For curators.',
};

const FRESH = ' It must be from the last ten minutes, or confirmed in them with `POST /auth/confirm`.';

const json = (schema: object): object => ({ content: { 'application/json': { schema } } });

function parametersOf(schema: z.ZodType | undefined, place: 'path' | 'query'): object[] {
  const { properties = {}, required = [] } = schema ? requestSchemaOf(schema) : {};
  return Object.entries(properties).map(([name, each]) => ({
    name,
    in: place,
    required: place === 'path' || required.includes(name),
    schema: each,
    // A list is one comma-separated value.
    explode: false,
  }));
}

function requestBodyOf({ body, upload }: Endpoint): object | undefined {
  if (!upload) return body && { required: !body.safeParse({}).success, ...json(requestSchemaOf(body)) };
  const file = { type: 'string', format: 'binary', description: `At most ${upload.maxBytes} bytes` };
  const schema = { type: 'object', properties: { file }, required: ['file'] };
  return { required: true, content: { 'multipart/form-data': { schema } } };
}

function successOf({ response }: Endpoint): object {
  switch (response) {
    case 'nothing':
      return { 204: { description: 'Done' } };
    case 'file':
      return { 200: { description: 'A file', content: { '*/*': {} } } };
    case 'events':
      return { 200: { description: 'Server-sent events', content: { 'text/event-stream': {} } } };
    default:
      return { 200: { description: 'Done', ...json(replySchemaOf(response)) } };
  }
}

function operationOf(feature: string, name: string, endpoint: Endpoint): object {
  const idempotency = endpoint.creates ? [{ name: IDEMPOTENCY_HEADER, in: 'header', schema: { type: 'string' } }] : [];
  return {
    operationId: `${feature}.${name}`,
    tags: [feature],
    summary: endpoint.summary,
    description: WHO_MAY[endpoint.access] + (endpoint.fresh ? FRESH : ''),
    security: [{ token: [] }, ...(endpoint.access === 'anyone' ? [{}] : [])],
    parameters: [...parametersOf(endpoint.params, 'path'), ...parametersOf(endpoint.query, 'query'), ...idempotency],
    requestBody: requestBodyOf(endpoint),
    responses: { ...successOf(endpoint), default: { $ref: '#/components/responses/Refusal' } },
  };
}

/** The OpenAPI description of the endpoint table. */
export function openApiDocument(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [feature, table] of Object.entries<Endpoints>(api)) {
    for (const [name, endpoint] of Object.entries(table)) {
      const methods = (paths[endpoint.path.replace(/:(\w+)/g, '{$1}')] ??= {});
      methods[endpoint.method.toLowerCase()] = operationOf(feature, name, endpoint);
    }
  }
  const refusal = {
    description: 'A refusal, worded in the Accept-Language',
    ...json(replySchemaOf(RefusalReply)),
  };
  return {
    openapi: '3.1.0',
    info: { title: 'Kvadrat', version: VERSION },
    servers: [{ url: API_PREFIX }],
    paths,
    components: {
      schemas: recordSchemas(),
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      responses: { Refusal: refusal },
    },
  };
}
