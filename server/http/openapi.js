import swagger from '@fastify/swagger';
import * as z from 'zod';
import { clientId } from '../../domain/fields.js';
import version from '../version.js';

const TEXT = { type: 'string' };
const object = (properties, required = []) => ({
  type: 'object',
  properties,
  ...(required.length > 0 && { required }),
});
const ERROR = object({ code: TEXT, message: TEXT, field: TEXT }, ['code', 'message']);

const schemaOf = ({ schema, optional }) => {
  const described = z.toJSONSchema(schema, {
    target: 'openapi-3.0',
    io: 'input',
    unrepresentable: 'any',
  });
  if (!optional) return described;
  return {
    ...described,
    nullable: true,
    ...(described.enum && { enum: [...described.enum, null] }),
  };
};

const propertiesOf = (entries) =>
  Object.fromEntries(entries.map(([name, type]) => [name, schemaOf(type)]));

const recordSchema = (kind) => object({ id: TEXT, ...propertiesOf(Object.entries(kind.fields)) });

const bodySchema = (fields, op) => {
  const inputs = Object.entries(fields).filter(
    ([, type]) => !type.derived && !(op === 'update' && type.fixed),
  );
  const required = inputs.filter(
    ([, type]) => op !== 'update' && !type.optional && type.initial === undefined,
  );
  const id = op === 'create' && { id: schemaOf(clientId()) };
  return object(
    { ...id, ...propertiesOf(inputs) },
    required.map(([name]) => name),
  );
};

const pageSchema = (kind) =>
  object({
    items: { type: 'array', items: recordSchema(kind) },
    deleted: { type: 'array', items: TEXT },
    cursor: TEXT,
    more: { type: 'boolean' },
  });

const FILE = { type: 'string', format: 'binary' };

const requestOf = ({ input, takes = input, op, query, lists, takesFile }) => ({
  ...(takes && { body: bodySchema(takes, op) }),
  ...(takesFile && { consumes: ['multipart/form-data'], body: object({ file: FILE }, ['file']) }),
  ...(query && { querystring: bodySchema(query) }),
  ...(lists && { querystring: object({ since: TEXT }) }),
});

const answerOf = ({ lists, returns, fileType }) => {
  if (fileType) return { content: { [fileType]: { schema: FILE } } };
  if (lists) return pageSchema(lists);
  return returns ? recordSchema(returns) : object({});
};

const describeRoute = ({ url, route: { config } }) => {
  const { access, summary } = config;
  const schema = {
    summary,
    hide: !summary || access.length === 0,
    description: `Open to: ${[access].flat().join(', ')}`,
    tags: [url.split('/')[1]],
    security: access === 'public' ? [] : [{ bearer: [] }],
    ...requestOf(config),
    response: { '2xx': answerOf(config), default: ERROR },
  };
  return { url, schema };
};

/** Serves /openapi.json, made from the routes' own declarations. */
export default async (app) => {
  await app.register(swagger, {
    openapi: {
      info: { title: 'Tea Grower', version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: describeRoute,
  });
  app.get('/openapi.json', { config: { access: 'public', summary: 'This description' } }, () =>
    app.swagger(),
  );
};
