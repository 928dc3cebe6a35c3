import svgpath from 'svgpath';
import * as z from 'zod';
import { field } from './fields.js';

const MAX_SIGNATURE_LENGTH = 100_000;

// In the drawing's own units, which are points on a pad. A tap leaves less than this.
const LEAST_INK = 5;

/*
 * A signature is SVG, which could carry script. So the whole text must be made of these elements and
 * attributes, with values that can hold no address, entity or markup, and with no text between tags.
 */
const ELEMENTS = 'svg|g|path|polyline|line|circle|rect';
const ATTRIBUTES =
  'viewBox|width|height|version|d|points|[xy][12]?|c[xy]|r|fill|stroke(?:-width|-linecap|-linejoin)?';
const PLAIN_VALUE = /^(?:[\w\s.,#+-]*|rgba?\([\d\s.,]*\))$/;
const NAMESPACES = {
  xmlns: 'http://www.w3.org/2000/svg',
  'xmlns:xlink': 'http://www.w3.org/1999/xlink',
};

const TAG = new RegExp(`^<(/?)(${ELEMENTS})((?:\\s+[\\w:-]+=(?:"[^"]*"|'[^']*'))*)\\s*/?>\\s*$`);
const ATTRIBUTE = /([\w:-]+)=("[^"]*"|'[^']*')/g;
const ALLOWED_NAME = new RegExp(`^(?:${ATTRIBUTES})$`);

const isAllowed = ([name, value]) =>
  ALLOWED_NAME.test(name) ? PLAIN_VALUE.test(value) : NAMESPACES[name] === value;

const readTag = (text) => {
  const [, closing, name, rest] = TAG.exec(text) ?? [];
  if (!name) return null;
  const attributes = [...rest.matchAll(ATTRIBUTE)].map(([, key, value]) => [
    key,
    value.slice(1, -1),
  ]);
  return attributes.every(isAllowed) ? { name, closing, ...Object.fromEntries(attributes) } : null;
};

const PATH_OF = {
  path: ({ d }) => d,
  polyline: ({ points }) => points && `M${points}`,
  line: ({ x1 = 0, y1 = 0, x2 = 0, y2 = 0 }) => `M${x1} ${y1}L${x2} ${y2}`,
};

/** The paths that a signature draws, or null if it holds anything but a drawing. */
const pathsIn = (svg) => {
  const tags = svg.split(/(?=<)/).map(readTag);
  if (tags.includes(null) || tags[0].name !== 'svg') return null;
  const paths = tags
    .map((tag) => !tag.closing && PATH_OF[tag.name]?.(tag))
    .filter(Boolean)
    .map((outline) => svgpath(outline).abs());
  return paths.some(({ err }) => err) ? null : paths;
};

/** Each step of the pen, as the points that it goes `from` and `to`. Curves are taken as straight. */
const stepsOf = (paths) => {
  const steps = [];
  for (const path of paths) {
    path.iterate(([command, ...numbers], index, x, y) => {
      const to = { H: [numbers[0], y], V: [x, numbers[0]] }[command] ?? numbers.slice(-2);
      if (!'MZ'.includes(command)) steps.push({ from: [x, y], to });
    });
  }
  return steps;
};

const inkOf = (paths) =>
  stepsOf(paths).reduce(
    (sum, { from, to }) => sum + Math.hypot(to[0] - from[0], to[1] - from[1]),
    0,
  );

/** The code of the problem that keeps some SVG from being a signature, or null. */
export const signatureProblemOf = (svg) => {
  if (svg.length > MAX_SIGNATURE_LENGTH) return 'signature_too_long';
  const paths = pathsIn(svg);
  const ink = paths && inkOf(paths);
  if (!Number.isFinite(ink)) return 'signature_invalid';
  return ink < LEAST_INK ? 'signature_needed' : null;
};

export const signature = (options) =>
  field('text', z.string('signature_invalid').trim(), {
    problemAt: signatureProblemOf,
    ...options,
  });

/** One path for a pad's strokes, each an array of { x, y }. */
export const outlineOfStrokes = (strokes) =>
  strokes
    .map((points) => points.map(({ x, y }) => `${Math.round(x)} ${Math.round(y)}`))
    .map((points) => `M${points[0]}L${points.slice(points.length > 1 ? 1 : 0).join(' ')}`)
    .join('');

export const signatureOfStrokes = (strokes, { width, height }) =>
  `<svg xmlns="${NAMESPACES.xmlns}" viewBox="0 0 ${Math.round(width)} ${Math.round(height)}">` +
  `<path d="${outlineOfStrokes(strokes)}" fill="none" stroke="black" stroke-width="2" ` +
  'stroke-linecap="round" stroke-linejoin="round"/></svg>';

/** A signature as one `outline` and the `box` around it, so that its SVG is never itself displayed. */
export const drawingOf = (svg) => {
  const paths = pathsIn(svg);
  const points = stepsOf(paths).flatMap(({ from, to }) => [from, to]);
  const edge = (pick, axis) => points.map((point) => point[axis]).reduce((a, b) => pick(a, b));
  const [x, y] = [edge(Math.min, 0), edge(Math.min, 1)];
  return {
    outline: paths.join(''),
    box: { x, y, width: edge(Math.max, 0) - x, height: edge(Math.max, 1) - y },
  };
};
