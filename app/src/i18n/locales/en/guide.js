export default {
  title: 'How it works',
  invitation: 'New here? See how it works.',
  dismiss: 'Hide the guide',
  titles: {
    identify: 'Find the grower',
    weigh: 'Type the weight',
    save: 'Save, and take the next grower',
    show: 'Show your code',
    check: 'Check your leaf book',
    earn: 'See what you earn',
    offline: 'No signal is needed',
  },
  texts: {
    identify: 'Touch their tag to the phone, scan their QR code, or type their book number.',
    weigh: 'Type what the scale shows and check the bags. The app works out the net weight.',
    save: 'Show the receipt to the grower. If it is wrong, void it from the receipt and enter it again.',
    show: 'When your leaf is weighed, show the collector the QR code on your home screen, or your card.',
    check:
      'Each weighing comes into your book by itself. Open it to see the bags and the deduction.',
    earn: 'Write down your expenses. Your income and profit appear once the factory sets the month’s price.',
    offline:
      'What you save stays on the phone, and is sent when the signal returns. Tap the cloud to see what is waiting.',
  },
};
