import {api, apiBase, errorBody, type Endpoint} from '@steka/core';
import * as z from 'zod';
import {isIdParam} from './input.ts';

type JsonSchema = z.core.JSONSchema.JSONSchema;
type Describe = (schema: z.ZodType, io: 'input' | 'output') => JsonSchema;

const asJson = (schema: JsonSchema): object => ({
  'application/json': {schema},
});

const security = {
  anyone: [{}, {session: []}],
  player: [{session: []}],
  staff: [{session: []}],
};

const idempotencyKey = {
  name: 'Idempotency-Key',
  in: 'header',
  description:
    'A write repeated with the same key within two days gets the first answer and does nothing twice.',
  schema: {type: 'string', maxLength: 255},
};

function parametersOf(endpoint: Endpoint, describe: Describe): object[] {
  const query = endpoint.query ? describe(endpoint.query, 'input') : {};
  return [
    ...[...endpoint.path.matchAll(/:(\w+)/g)].map(([, name = '']) => ({
      name,
      in: 'path',
      required: true,
      schema: {type: 'string', format: isIdParam(name) ? 'uuid' : undefined},
    })),
    ...Object.entries(query.properties ?? {}).map(([name, schema]) => ({
      name,
      in: 'query',
      required: query.required?.includes(name) ?? false,
      schema,
    })),
    ...(endpoint.method === 'GET' ? [] : [idempotencyKey]),
  ];
}

/** An OpenAPI 3.1 document, made from the schemas that check the requests. */
export function describeApi(): object {
  const schemas: Record<string, unknown> = {};
  const describe: Describe = (schema, io) => {
    // Inside a wrapper, a named schema comes out as a reference too.
    const {$defs, properties} = JSON.parse(
      JSON.stringify(
        z.toJSONSchema(z.object({schema}), {io, unrepresentable: 'any'}),
      ).replaceAll('#/$defs/', '#/components/schemas/'),
    );
    Object.assign(schemas, $defs);
    return properties.schema;
  };

  const refusal = {
    description: 'A refusal, in the language of Accept-Language',
    content: asJson(describe(errorBody, 'output')),
  };
  const paths: Record<string, Record<string, object>> = {};
  for (const [operationId, endpoint] of Object.entries<Endpoint>(api)) {
    const {method, path, access, summary, body, answer} = endpoint;
    const operations = (paths[path.replace(/:(\w+)/g, '{$1}')] ??= {});
    operations[method.toLowerCase()] = {
      operationId,
      summary,
      tags: [access],
      security: security[access],
      parameters: parametersOf(endpoint, describe),
      requestBody: body && {
        required: true,
        content: asJson(describe(body, 'input')),
      },
      responses: {
        200: {description: 'Done', content: asJson(describe(answer, 'output'))},
        default: refusal,
      },
    };
  }
  return {
    openapi: '3.1.0',
    info: {title: 'Steka', version: '1'},
    servers: [{url: apiBase}],
    paths,
    components: {
      schemas,
      securitySchemes: {session: {type: 'http', scheme: 'bearer'}},
    },
  };
}
