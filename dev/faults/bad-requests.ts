import { mapValues, pick } from 'es-toolkit';
import fc from 'fast-check';
import { badValues } from './bad-values';

/** As much of JSON Schema and OpenAPI as is needed to make up requests. */
interface Schema {
  type?: string;
  format?: string;
  pattern?: string;
  const?: unknown;
  enum?: unknown[];
  anyOf?: Schema[];
  oneOf?: Schema[];
  items?: Schema;
  properties?: Record<string, Schema>;
  required?: string[];
  minimum?: number;
}

interface Operation {
  parameters?: { name: string; in: string; required?: boolean; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema } | undefined> };
}

interface RequestParts {
  path: Record<string, unknown>;
  query: Record<string, unknown>;
  body?: unknown;
}

/** Real values for a field of this name, such as the ids of existing teams for `teamId`. */
type Known = (field: string, schema: Schema) => unknown[];

type Values = fc.Arbitrary<unknown>;

function plausible(schema: Schema, field: string, known: Known): Values {
  const { type, properties, required = [], items = {}, minimum = 0 } = schema;
  const variants = schema.anyOf ?? schema.oneOf;
  if (variants) return fc.oneof(...variants.map(variant => plausible(variant, field, known)));
  if (properties) {
    const fields = mapValues(properties, (property, name) => plausible(property, name, known));
    return fc.record(fields, { requiredKeys: required, noNullPrototype: true }).chain(record =>
      // Few optional fields at a time, or some pair of them would always be refused.
      fc
        .subarray(Object.keys(record), { maxLength: Math.min(2, Object.keys(record).length) })
        .map(optional => pick(record, [...required, ...optional])),
    );
  }
  if (type === 'array')
    return fc.array(plausible(items, field, known), { minLength: 1, maxLength: 2 });
  if (type === 'null') return fc.constant(null);
  if ('const' in schema) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (type === 'boolean') return fc.boolean();
  if (type === 'integer' || type === 'number') return fc.constant(Math.max(minimum, 1));
  return fc.constantFrom(...known(field, schema));
}

/** Plausible in all but one place, so that it gets as far into the server as it can. */
function spoilt(schema: Schema, field: string, known: Known): Values[] {
  const variants = schema.anyOf ?? schema.oneOf ?? [];
  const inItems = schema.items ? spoilt(schema.items, field, known) : [];
  return [
    fc.constantFrom(...badValues),
    ...variants.flatMap(variant => spoilt(variant, field, known).slice(1)),
    ...inItems.map(item => fc.tuple(item)),
    ...spoiltFields(schema, known),
  ];
}

function spoiltFields(schema: Schema, known: Known): Values[] {
  return Object.entries(schema.properties ?? {}).flatMap(([name, property]) =>
    spoilt(property, name, known).map(bad =>
      fc
        .tuple(plausible(schema, '', known), bad)
        .map(([rest, value]) => ({ ...(rest as object), [name]: value })),
    ),
  );
}

function parametersIn(place: string, { parameters = [] }: Operation): Schema {
  const own = parameters.filter(parameter => parameter.in === place);
  return {
    properties: Object.fromEntries(own.map(({ name, schema }) => [name, schema])),
    required: own.filter(({ required }) => required).map(({ name }) => name),
  };
}

/** A source of sound requests, and one of bad requests for each place that takes a value. */
export function requestsFor(operation: Operation, known: Known): fc.Arbitrary<RequestParts>[] {
  const [path, query] = [parametersIn('path', operation), parametersIn('query', operation)];
  const body = operation.requestBody?.content['application/json']?.schema;
  const sound = {
    path: plausible(path, '', known),
    query: plausible(query, '', known),
    body: body ? plausible(body, '', known) : fc.constant(undefined),
  };
  return [
    sound,
    ...spoiltFields(path, known).map(bad => ({ ...sound, path: bad })),
    ...spoiltFields(query, known).map(bad => ({ ...sound, query: bad })),
    ...(body ? spoilt(body, '', known) : []).map(bad => ({ ...sound, body: bad })),
  ].map(parts => fc.record(parts) as fc.Arbitrary<RequestParts>);
}

function inUrl(value: unknown): string {
  const text = typeof value === 'string' ? value : JSON.stringify(value ?? null);
  // Half a surrogate pair has no encoding, so it is sent as the bytes that it would take.
  return text === '\ud800' ? '%ED%A0%80' : encodeURIComponent(text);
}

export function urlOf(template: string, { path, query }: RequestParts): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    [value].flat().map(item => `${name}=${inUrl(item)}`),
  );
  return `${template.replace(/{(.+?)}/g, (_, name: string) => inUrl(path[name]))}?${pairs.join('&')}`;
}
