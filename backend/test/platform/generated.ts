import {days, toIso, type Endpoint} from '@steka/core';
import * as fc from 'fast-check';
import * as z from 'zod';

type Schema = z.core.JSONSchema.JSONSchema;

/** A few of an endpoint's fields, with values made from its schemas. */
export function fieldsFor(
  {body, query}: Endpoint,
  ids: string[],
  now: number,
): fc.Arbitrary<object> {
  const shapeOf = ({properties = {}}: Schema) =>
    Object.fromEntries(
      Object.entries(properties).map(([name, field]) => [
        name,
        valuesOf(field as Schema),
      ]),
    );

  function valuesOf(schema: Schema): fc.Arbitrary<unknown> {
    const {anyOf, format, pattern, minimum: min, maximum: max} = schema;
    if (anyOf) {
      return fc.oneof(...anyOf.map(valuesOf));
    }
    if (schema.enum || format === 'uuid') {
      return fc.constantFrom(...(schema.enum ?? ids));
    }
    if (format === 'date-time') {
      return fc.integer({min: now - days(9), max: now + days(62)}).map(toIso);
    }
    switch (schema.type) {
      case 'string':
        return pattern && !format && !pattern.includes('\\p')
          ? fc.stringMatching(new RegExp(pattern))
          : fc.string({unit: 'grapheme'});
      case 'integer':
        return fc.integer({min, max});
      case 'number':
        return fc.double({min, max});
      case 'boolean':
        return fc.boolean();
      case 'array':
        return fc.array(valuesOf(schema.items as Schema), {maxLength: 4});
      case 'object':
        return fc.record(shapeOf(schema));
      default:
        return fc.constant(null);
    }
  }

  const shape = shapeOf(
    z.toJSONSchema(body ?? query ?? z.object({}), {io: 'input'}),
  );
  const names = Object.keys(shape);
  return fc
    .tuple(
      fc.record(shape),
      fc.subarray(names, {maxLength: Math.min(names.length, 2)}),
    )
    .map(([values, chosen]) =>
      Object.fromEntries(chosen.map(name => [name, values[name]])),
    );
}
