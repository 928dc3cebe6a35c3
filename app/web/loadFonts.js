/*
 * Left to their first use, the fonts would arrive after a screen had been laid out without them, and
 * the first name in another script would hold up its list.
 */
for (const weight of ['normal', 'bold']) document.fonts.load(`${weight} 1rem NotoSans`, 'aකக');
document.fonts.load('1rem MaterialDesignIcons');
