const TEXT_PROP =
  /^(aria-label|alt)$|(^l|L)abel$|(^t|T)(itle|ext)$|(^h|H)int$|^(subtitle|placeholder|message|description|caption)$/;

const hasWords = (text) => /\p{L}/u.test(text);

/** The literal pieces of text that an expression may show. */
const literalsIn = (node) => {
  switch (node?.type) {
    case 'Literal':
      return typeof node.value === 'string' ? [node.value] : [];
    case 'TemplateLiteral':
      return node.quasis.map((quasi) => quasi.value.cooked);
    case 'JSXExpressionContainer':
      return literalsIn(node.expression);
    case 'ConditionalExpression':
      return [node.consequent, node.alternate].flatMap(literalsIn);
    case 'LogicalExpression':
      return [node.left, node.right].flatMap(literalsIn);
    case 'BinaryExpression':
      return node.operator === '+' ? [node.left, node.right].flatMap(literalsIn) : [];
    default:
      return [];
  }
};

/** An ESLint rule: words on a screen come from the translations, never from the code. */
const noLiteralText = {
  meta: { type: 'problem', messages: { literal: 'Put this text in i18n/locales and use t().' } },
  create(context) {
    const check = (node, texts) => {
      if (texts.some(hasWords)) context.report({ node, messageId: 'literal' });
    };
    return {
      JSXText: (node) => check(node, [node.value]),
      ':matches(JSXElement, JSXFragment) > JSXExpressionContainer': (node) =>
        check(node, literalsIn(node)),
      JSXAttribute: (node) => {
        if (TEXT_PROP.test(node.name.name) && node.name.name !== 'enterKeyHint')
          check(node, literalsIn(node.value));
      },
    };
  },
};

export default noLiteralText;
