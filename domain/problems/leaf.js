export default {
  net_not_positive: {
    status: 400,
    en: 'Nothing is left after the bags and deduction. Check the weight.',
    si: 'බෑග් බර සහ අඩු කිරීම්වලින් පසු කිසිවක් ඉතිරි නොවේ. බර පරීක්ෂා කරන්න.',
    ta: 'சாக்கு நிறையும் கழிவும் போக எதுவும் மிஞ்சவில்லை. நிறையைச் சரிபாருங்கள்.',
  },
  readings_differ: {
    status: 400,
    en: 'The readings do not add up to the gross weight.',
    si: 'කියවීම්වල එකතුව දළ බරට සමාන නැත.',
    ta: 'வாசிப்புகளின் கூட்டுத்தொகை மொத்த நிறைக்குச் சமமில்லை.',
  },
  check_invalid: {
    status: 400,
    en: 'A lorry check is made at the factory gate and names no grower.',
    si: 'ලොරි පරීක්ෂාව කරන්නේ කර්මාන්තශාලා ගේට්ටුවේදීයි. එයට වගාකරුවෙකු නම් නොකෙරේ.',
    ta: 'லொறிச் சரிபார்ப்பு தொழிற்சாலை வாயிலில் செய்யப்படும். அதில் செய்கையாளர் குறிப்பிடப்படுவதில்லை.',
  },
  grower_not_yours: {
    status: 403,
    en: 'This grower is not in one of your centres.',
    si: 'මෙම වගාකරු ඔබේ එකතු කිරීමේ ස්ථානයකට අයත් නැත.',
    ta: 'இந்தச் செய்கையாளர் உங்கள் சேகரிப்பு நிலையத்தைச் சேர்ந்தவர் அல்ல.',
  },
  already_voided: {
    status: 409,
    en: 'This weighing is already voided.',
    si: 'මෙම කිරුම දැනටමත් අවලංගු කර ඇත.',
    ta: 'இந்த நிறுவை ஏற்கனவே இரத்துச் செய்யப்பட்டுள்ளது.',
  },
  void_not_yours: {
    status: 403,
    en: 'You can void only your own weighings, on the same day. Ask the office.',
    si: 'ඔබට අවලංගු කළ හැක්කේ ඔබේම කිරුම්, එදිනම පමණි. කාර්යාලයෙන් විමසන්න.',
    ta: 'நீங்கள் செய்த நிறுவைகளை மட்டும், அதே நாளில் இரத்துச் செய்யலாம். அலுவலகத்தில் கேளுங்கள்.',
  },
  void_clock_wrong: {
    status: 409,
    en: 'This device’s clock was wrong, so the weighing was not voided. Ask the office to void it.',
    si: 'මෙම උපාංගයේ ඔරලෝසුව වැරදිව තිබූ නිසා කිරුම අවලංගු වුණේ නැත. එය අවලංගු කරන ලෙස කාර්යාලයෙන් ඉල්ලන්න.',
    ta: 'இந்தச் சாதனத்தின் கடிகாரம் பிழையாக இருந்ததால் நிறுவை இரத்தாகவில்லை. அதை இரத்துச் செய்யுமாறு அலுவலகத்தில் கேளுங்கள்.',
  },
  nothing_to_review: {
    status: 409,
    en: 'The office has already decided on this weighing.',
    si: 'කාර්යාලය දැනටමත් මෙම කිරුම ගැන තීරණය කර ඇත.',
    ta: 'இந்த நிறுவை பற்றி அலுவலகம் ஏற்கனவே தீர்மானித்துவிட்டது.',
  },
  entry_verified: {
    status: 403,
    en: 'A verified entry cannot be changed or deleted.',
    si: 'තහවුරු කළ සටහනක් වෙනස් කිරීමට හෝ මැකීමට නොහැක.',
    ta: 'உறுதிப்படுத்திய பதிவை மாற்றவோ நீக்கவோ முடியாது.',
  },
};
