import { bytesSchema, endpoints, noContentSchema, problemSchema, type Endpoint } from '@companion/domain';
import { z } from 'zod';
import { deskEndpoints } from '../features/bookings/desk-endpoints.ts';

type JsonSchema = z.core.JSONSchema.BaseSchema;
type Direction = 'input' | 'output';

export interface ApiCall {
  name: string;
  endpoint: Endpoint;
  /** What its Bearer header holds. */
  credential: 'token' | 'deskKey' | null;
}

export function listApiCalls(): ApiCall[] {
  return [
    ...Object.entries<Endpoint>(endpoints).map(([name, endpoint]): ApiCall => ({
      name,
      endpoint,
      credential: endpoint.open ? null : 'token',
    })),
    ...Object.entries<Endpoint>(deskEndpoints).map(([name, endpoint]): ApiCall => ({
      name: `desk.${name}`,
      endpoint,
      credential: 'deskKey',
    })),
  ];
}

/** Rules that JSON Schema cannot say, such as a VIN's check digit, are left out. */
export function jsonSchemaOf(schema: z.ZodType, io: Direction): JsonSchema {
  const converted = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  delete converted.$schema;
  return converted;
}

function contentOf(schema: z.ZodType, io: Direction): object {
  if (schema === bytesSchema) return { 'application/octet-stream': {} };
  return { 'application/json': { schema: jsonSchemaOf(schema, io) } };
}

function parametersOf(schema: z.ZodType | undefined, place: 'path' | 'query'): object[] {
  const { properties = {}, required = [] } = schema ? jsonSchemaOf(schema, 'input') : {};
  return Object.entries(properties).map(([name, field]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: field,
  }));
}

function operationOf({ name, endpoint, credential }: ApiCall): object {
  const { summary, params, query, body, reply } = endpoint;
  return {
    operationId: name,
    summary,
    security: credential ? [{ [credential]: [] }] : [],
    parameters: [...parametersOf(params, 'path'), ...parametersOf(query, 'query')],
    ...(body && { requestBody: { required: !body.safeParse(undefined).success, content: contentOf(body, 'input') } }),
    responses: {
      ...(reply === noContentSchema
        ? { 204: { description: 'Done' } }
        : { '2XX': { description: 'Success', content: contentOf(reply, 'output') } }),
      default: { $ref: '#/components/responses/problem' },
    },
  };
}

/** Made from the contract alone, so printing it needs no server or database. */
export function openApiDocument(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const call of listApiCalls()) {
    const { endpoint } = call;
    const path = `/api${endpoint.path.replaceAll(/:(\w+)/g, '{$1}')}`;
    paths[path] = { ...paths[path], [endpoint.method.toLowerCase()]: operationOf(call) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Vehicle Companion API', version: '1' },
    paths,
    components: {
      securitySchemes: {
        token: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' },
        deskKey: { type: 'http', scheme: 'bearer', description: "A dealer's key, from `desk-key issue`" },
      },
      responses: {
        problem: {
          description: 'A refusal or a fault, as an RFC 9457 problem',
          content: { 'application/problem+json': { schema: jsonSchemaOf(problemSchema, 'output') } },
        },
      },
    },
  };
}
