import * as z from 'zod';
import { dayOf } from './calendar.js';
import { fitsPlaces } from './decimal.js';
import DISTRICTS from './districts.js';
import normalisePhone from './phone.js';

/*
 * The types that a record's fields are declared with. Each takes these options:
 *   optional  may be left out or null     initial  its value when left out
 *   fixed     cannot change once created  derived  never taken from a client
 * A schema's error message is a problem code; `params` fill that problem's sentence.
 */
export const field = (storage, schema, options) => ({ storage, schema, ...options });

// Ids are used as keys of objects, where a name such as `constructor` is found without being there.
const INHERITED_NAMES = Object.getOwnPropertyNames(Object.prototype).join('|');

export const CLIENT_ID = new RegExp(`^(?!(?:${INHERITED_NAMES})$)[A-Za-z0-9_-]{8,40}$`);

/** Ids that the server makes hold a dot, which a client's cannot. */
export const ANY_ID = /^[A-Za-z0-9_.-]{1,100}$/;

const EARLIEST_DAY = '2000-01-01';
const LATEST_DAY = '2099-12-31';

// Control characters other than tab and line ends, and halves of surrogate pairs.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000-\u0008\u000B\u000C\u000E-\u001F\uD800-\uDFFF]/u;

/** Hundreds of fields share a few schemas, and each takes time to build as the app starts. */
const shared = (build) => {
  const built = {};
  return (...limits) => {
    built[limits] ??= build(...limits);
    return built[limits];
  };
};

const textSchema = shared((min, max) =>
  z
    .string('invalid_value')
    .trim()
    .normalize('NFC')
    .min(min, 'required')
    .max(max, 'text_too_long')
    .refine((value) => !UNSTORABLE.test(value), 'invalid_value'),
);

export const text = ({ max = 100, ...options } = {}) =>
  field('text', textSchema(options.initial === '' ? 0 : 1, max), { params: { max }, ...options });

export const note = (options) => text({ max: 500, initial: '', ...options });

const readPhone = (typed, context) => {
  const number = normalisePhone(typed);
  if (!number) context.addIssue('phone_invalid');
  return number;
};

export const phone = (options) =>
  field('text', z.string('phone_invalid').max(40, 'phone_invalid').transform(readPhone), options);

export const choice = (values, options) =>
  field('text', z.enum(values, 'invalid_choice'), {
    values,
    params: { choices: values },
    ...options,
  });

export const district = (options) => choice(DISTRICTS, options);

export const flag = (options) =>
  field('boolean', z.boolean('invalid_value'), { initial: false, ...options });

const decimalSchema = shared((places, min, max) => {
  const number = z.number('not_a_number');
  const bounded =
    min === undefined
      ? number.gt(0, 'not_above_zero').lte(max, 'too_large')
      : number.gte(min, 'out_of_range').lte(max, 'out_of_range');
  return bounded.refine(
    (value) => fitsPlaces(value, places),
    places === 0 ? 'not_whole' : 'too_many_decimals',
  );
});

/** A number with at most `places` decimals. With no `min` it must be above zero. */
export const decimal = ({ places, min, max, ...options }) =>
  field('units', decimalSchema(places, min, max), {
    places,
    params: { min, max, places },
    ...options,
  });

export const count = (options) => decimal({ places: 0, ...options });

export const kilograms = (options) => decimal({ places: 2, max: 20_000, ...options });

export const rupees = (options) => decimal({ places: 2, max: 10_000_000, ...options });

/** A sum of kilograms or rupees. It may be negative, and the limit on one entry does not apply. */
export const signedTotal = (options) => decimal({ places: 2, min: -1e13, max: 1e13, ...options });

const degrees = (limit) => {
  const schema = z.number('not_a_number').gte(-limit, 'out_of_range').lte(limit, 'out_of_range');
  return (options) => field('real', schema, { params: { min: -limit, max: limit }, ...options });
};

export const latitude = degrees(90);

export const longitude = degrees(180);

const isPlausibleDay = (value) => value >= EARLIEST_DAY && value <= LATEST_DAY;

const DAY = z.iso.date('date_invalid').refine(isPlausibleDay, 'date_invalid');

/** A day as YYYY-MM-DD. It may not be after today unless `future` is set. */
export const day = ({ future = false, ...options } = {}) =>
  field('text', DAY, {
    future,
    problemAt: (value, now) => (!future && value > dayOf(now) ? 'date_in_future' : null),
    ...options,
  });

export const month = (options) =>
  field(
    'text',
    z.string('date_invalid').regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'date_invalid'),
    options,
  );

// What phones send. Writing a date out again is slow, and would change nothing.
const KEPT_FORM = /:\d\d\.\d{3}Z$/;

const INSTANT = z.iso
  .datetime({ offset: true, error: 'date_invalid', abort: true })
  .regex(/^(19|2\d)/, 'date_invalid')
  .overwrite((value) =>
    KEPT_FORM.test(value) || Number.isNaN(Date.parse(value))
      ? value
      : new Date(value).toISOString(),
  );

/** A moment in time, kept as ISO text in UTC so that it sorts as text. */
export const instant = (options) => field('text', INSTANT, options);

/** The id that a client gives to something new. */
export const clientId = (options) =>
  field('text', z.string('id_invalid').regex(CLIENT_ID, 'id_invalid'), options);

const IDENTIFIER = z.string('invalid_value').regex(ANY_ID, 'invalid_value');

/** Another record's id, which is not looked up. */
export const identifier = (options) => field('text', IDENTIFIER, options);

/**
 * Another record's id. That record must exist, and the author must be able to see it, unless
 * `unseen` leaves that to the kind's own rule. Rules find the record in `refs`.
 */
export const ref = (kind, options) => identifier({ refersTo: kind, ...options });

export const list = (item, { min = 0, max, ...options }) =>
  field('json', z.array(item.schema, 'invalid_value').min(min, 'too_few').max(max, 'too_many'), {
    initial: min === 0 ? [] : undefined,
    item,
    params: { ...item.params, least: min, most: max },
    ...options,
  });

/** A nested object of fields. */
export const group = (fields, options) => {
  const shape = Object.entries(fields).map(([name, { schema, optional }]) => [
    name,
    optional ? schema.nullish() : schema,
  ]);
  return field('json', z.object(Object.fromEntries(shape), 'invalid_value'), options);
};

/** An object whose fields depend on the rest of the record: the kind's rules parse it. */
export const anyObject = (options) => field('json', z.looseObject({}, 'invalid_value'), options);

/** Marks a set of fields as filled in by the rules, and null until then unless given `initial`. */
export const derived = (fields) =>
  Object.fromEntries(
    Object.entries(fields).map(([name, type]) => [
      name,
      { ...type, derived: true, optional: type.initial === undefined },
    ]),
  );
