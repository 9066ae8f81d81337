const TRANSLATION_FUNCTIONS = new Set(['t', 'defineMessage', 'translateMessage']);

/** Their string arguments are for developers: error messages, names in Diagnostics, and paths. */
const TECHNICAL_CALLEE_PATTERN = /Error$|^(RegExp|Directory|assertEqual|assertRejection)$/;

/** Texts that look like prose and are the same in every language. § is `PLACEHOLDER`. */
const TECHNICAL_TEXTS = new Set([
  // The app's name, and each language's name for itself
  ...['Before After', 'English', 'Español'],
  // The file names of the backup format
  ...['Before After Backup', 'Before After Job', 'part §'],
  // Fonts
  ...['Barlow', 'Helvetica', 'Menlo'],
  // Values of SVG's preserveAspectRatio
  ...['xMidYMid meet', 'xMidYMid slice'],
  // Skia's factories, named in errors
  ...['Data.fromBytes', 'Paint', 'Surface.Make'],
  // A system version, and the name of a total in a PDF's seal
  ...['Android §, §', '§Changes'],
  // The inputs of Diagnostics checks, which are never shown
  '{count, plural, one {# one} other {# other}}',
  '<!doctype html><p>Diagnostics</p>',
]);

/** Props in which even one lowercase word is text that users see. */
const TEXT_PROP_PATTERN = /(label|title|hint|message|placeholder)$/i;

const WORD_PATTERN = /[A-Za-z]{2}/;

/** Stands for each `${…}` of a template. */
const PLACEHOLDER = '§';

/** A capitalized word, two words, a word in capitals, or a word beside a placeholder. */
const PROSE_PATTERN =
  /(^|[\s§(])[A-Z]-?[a-z]+($|[\s.,:!?…])|[a-z]{2,},? [a-z]{2,}|^[+ ]*[A-Z]{5,}$|§ [a-z]{2,}|[a-z]{2,} §/;

function getText(node) {
  return node.type === 'TemplateLiteral'
    ? node.quasis.map(({ value }) => value.raw).join(PLACEHOLDER)
    : node.value;
}

/** Returns the node that uses the value of `node`, above any condition or concatenation. */
function findConsumer({ parent }) {
  const isOperand = ['BinaryExpression', 'ConditionalExpression', 'TemplateLiteral'].includes(
    parent.type,
  );
  return isOperand ? findConsumer(parent) : parent;
}

function isTechnicalCall({ callee }) {
  return callee?.type === 'Super' || TECHNICAL_CALLEE_PATTERN.test(callee?.name ?? '');
}

function isUserText(node, text) {
  const { parent } = node;
  if (parent.type === 'TaggedTemplateExpression') {
    return parent.tag.name === 'html' && WORD_PATTERN.test(text.replace(/<[^>]*>|&\w+;/g, ''));
  }
  if (parent.type === 'TSLiteralType' || TECHNICAL_TEXTS.has(text)) return false;
  if (parent.type === 'JSXAttribute' && TEXT_PROP_PATTERN.test(parent.name.name)) {
    return WORD_PATTERN.test(text);
  }
  return PROSE_PATTERN.test(text) && !isTechnicalCall(findConsumer(node));
}

const noUntranslatedText = {
  meta: {
    messages: {
      untranslated: 'Pass text that users see to t(), or mark a constant with defineMessage().',
      composed:
        'A message is one literal. Pass values as ICU arguments: t("{count} left", { count }).',
    },
  },
  create(context) {
    function checkText(node) {
      const text = getText(node);
      if (typeof text !== 'string') return;
      const consumer = findConsumer(node);
      if (TRANSLATION_FUNCTIONS.has(consumer.callee?.name)) {
        const isOneLiteral = node.type === 'Literal' && node.parent === consumer;
        if (!isOneLiteral) context.report({ node, messageId: 'composed' });
      } else if (isUserText(node, text)) {
        context.report({ node, messageId: 'untranslated' });
      }
    }

    return {
      Literal: checkText,
      TemplateLiteral: checkText,
      JSXText(node) {
        if (WORD_PATTERN.test(node.value)) context.report({ node, messageId: 'untranslated' });
      },
    };
  },
};

/** Rejects English text that would stay English when the app or the client reads Spanish. */
module.exports = {
  files: ['src/**/*.{ts,tsx}'],
  ignores: [
    '**/*.test.{ts,tsx}',
    // CSS
    'src/documents/styles/*Styles.ts',
    // The report that is shared with developers, and the phrases of native errors
    'src/common/diagnostics/diagnosticsReport.ts',
    'src/domain/redactError.ts',
    // The files of the evidence ZIP are a format, which is English on every phone.
    'src/features/evidence/archive/{*Csv,*Csvs,checkSteps,readmeText}.ts',
  ],
  plugins: { translation: { rules: { 'no-untranslated-text': noUntranslatedText } } },
  rules: { 'translation/no-untranslated-text': 'error' },
};
