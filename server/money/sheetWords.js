/** The headings of exported sheets, by field. */
export default {
  month: { en: 'Month', si: 'මාසය', ta: 'மாதம்' },
  run: { en: 'Run', si: 'වටය', ta: 'சுற்று' },
  leafBookNo: { en: 'Book No', si: 'පොත් අංකය', ta: 'புத்தக இலக்கம்' },
  growerName: { en: 'Name', si: 'නම', ta: 'பெயர்' },
  centerName: { en: 'Centre', si: 'ස්ථානය', ta: 'நிலையம்' },
  kg: { en: 'Net kg', si: 'ශුද්ධ බර (කි.ග්‍රෑ.)', ta: 'தேறிய நிறை (கி.கி.)' },
  pricePerKg: { en: 'Price per kg (Rs)', si: 'කිලෝවක මිල (රු.)', ta: 'கிலோ விலை (ரூ.)' },
  amountLkr: { en: 'Earned (Rs)', si: 'ඉපැයූ මුදල (රු.)', ta: 'உழைத்த தொகை (ரூ.)' },
  payLkr: { en: 'To pay (Rs)', si: 'ගෙවිය යුතු (රු.)', ta: 'செலுத்த வேண்டியது (ரூ.)' },
  settledLkr: { en: 'In payouts (Rs)', si: 'ගෙවීම්වලට ඇතුළත් (රු.)', ta: 'கொடுப்பனவுகளில் (ரூ.)' },
  waitingKg: {
    en: 'Waiting for the office (kg)',
    si: 'කාර්යාලයේ තීරණයට ඇති (කි.ග්‍රෑ.)',
    ta: 'அலுவலக முடிவு வரவேண்டியது (கி.கி.)',
  },
  pending: { en: 'Price pending', si: 'මිල තවම නැත', ta: 'விலை இன்னும் இல்லை' },
};
