import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { drawingOf, signatureOfStrokes, signatureProblemOf } from '../signature.js';

const PAD = { width: 320, height: 200 };
const LINE = '<path d="M0 0 L40 30"/>';
const svg = (inner, attributes = '') => `<svg${attributes}>${inner}</svg>`;

test('whatever is drawn on a pad is a signature, and is drawn again within its box', () => {
  const point = fc.record({ x: fc.integer({ min: -20, max: 340 }), y: fc.nat(200) });
  const strokes = fc.array(fc.array(point, { minLength: 1 }));
  const first = [
    { x: 5, y: 5 },
    { x: 60, y: 9 },
  ];
  fc.assert(
    fc.property(strokes, (rest) => {
      const signed = signatureOfStrokes([first, ...rest], PAD);
      assert.equal(signatureProblemOf(signed), null);
      const { box } = drawingOf(signed);
      const xs = [first, ...rest].flat().map(({ x }) => x);
      assert.deepEqual([box.x, box.x + box.width], [Math.min(...xs), Math.max(...xs)]);
    }),
    { seed: 7 },
  );
});

test('other pads’ drawings are accepted', () => {
  for (const drawing of [
    '<path d="M 1.5,2 C 9,3 20,8 31,9" stroke-width="2.2" stroke="rgb(0, 0, 0)" fill="none"></path>',
    "<g stroke='#000'>\n  <polyline points='0,0 10,10 20,0'/>\n</g>",
    '<path d="m5 5h30v9z"/><circle r="1" cx="3" cy="4"/>',
  ]) {
    assert.equal(signatureProblemOf(svg(drawing, ' xmlns="http://www.w3.org/2000/svg"')), null);
  }
});

test('a dot or an empty pad is no signature', () => {
  const dots = [
    [],
    [[{ x: 9, y: 9 }]],
    [
      [
        { x: 9, y: 9 },
        { x: 10, y: 10 },
      ],
      [{ x: 90, y: 9 }],
    ],
  ];
  for (const strokes of dots) {
    assert.equal(signatureProblemOf(signatureOfStrokes(strokes, PAD)), 'signature_needed');
  }
  assert.equal(signatureProblemOf(svg('<circle r="2" cx="9" cy="9"/>')), 'signature_needed');
});

test('anything but a drawing is refused', () => {
  for (const text of [
    svg(`${LINE}<script>alert(1)</script>`),
    svg(LINE, ' onload="alert"'),
    svg(LINE, ' xmlns="http://www.w3.org/1999/xhtml"'),
    svg(`${LINE}<use href="#a"/>`),
    svg(`${LINE}<foreignObject></foreignObject>`),
    svg(`${LINE}<rect fill="url(#a)"/>`),
    svg(`${LINE}<rect style="fill:red"/>`),
    svg(`${LINE}<rect fill="&#117;rl"/>`),
    svg(`${LINE}words`),
    svg('<path d="M0 0 L1e999 9"/>'),
    svg('<path d="hello"/>'),
    `<!DOCTYPE svg>${svg(LINE)}`,
    LINE,
    'Sunil',
  ]) {
    assert.equal(signatureProblemOf(text), 'signature_invalid', text);
  }
  assert.equal(signatureProblemOf(svg(LINE.repeat(5000))), 'signature_too_long');
});
