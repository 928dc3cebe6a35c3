import { CODE_START } from '@tea-grower/domain/codes';

const START_LENGTH = 'TG1-'.length;
// A scanner set to send no Enter has finished when it falls silent.
const SILENCE_MS = 500;
const MARKS = { Minus: ['-', '_'], Period: ['.', '.'] };

// As with NFC, a sheet takes over from the screen behind it.
const listeners = [];

/** What a key means on a US keyboard, which a scanner assumes whatever layout the computer has. */
const characterOf = ({ code, key, shiftKey }) => {
  if (/^[ -~]$/.test(key)) return key;
  const letter = /^(?:Key|Digit)(.)$/.exec(code)?.[1];
  if (letter) return shiftKey ? letter : letter.toLowerCase();
  return MARKS[code]?.[Number(shiftKey)];
};

/** Takes the start of a code back out of the field that it fell into. */
const restore = ({ field, value, start, end }) => {
  if (typeof start !== 'number') return;
  field.setRangeText(value, 0, field.value.length);
  field.dispatchEvent(new Event('input', { bubbles: true }));
  field.setSelectionRange(start, end);
};

/**
 * Hears a USB scanner type one of our codes, wherever the focus is, until the returned function
 * is called. The code and its Enter reach no field or button.
 */
export default (onText) => {
  let recent = [];
  let code = null;
  let timer;

  const finish = () => {
    const text = code;
    code = null;
    onText(text);
  };

  const watchForStart = (character, field) => {
    const { value, selectionStart: start, selectionEnd: end } = field;
    recent = [...recent, { character, field, value, start, end }].slice(-START_LENGTH);
    const typed = recent.map((key) => key.character).join('');
    if (!CODE_START.test(typed)) return;
    restore(recent[0]);
    recent = [];
    code = typed;
  };

  const onKeyDown = (event) => {
    if (listeners.at(-1) !== onKeyDown) return;
    const character = characterOf(event);
    const isEnd = event.key === 'Enter' || event.key === 'Tab';
    if (code !== null) code += character ?? '';
    else if (character) watchForStart(character, event.target);
    if (code === null) return;
    event.preventDefault();
    event.stopPropagation();
    clearTimeout(timer);
    if (isEnd) finish();
    else timer = setTimeout(finish, SILENCE_MS);
  };

  listeners.push(onKeyDown);
  window.addEventListener('keydown', onKeyDown, true);
  return () => {
    listeners.splice(listeners.indexOf(onKeyDown), 1);
    clearTimeout(timer);
    window.removeEventListener('keydown', onKeyDown, true);
  };
};
