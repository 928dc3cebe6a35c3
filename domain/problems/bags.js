export default {
  bag_unknown: {
    status: 404,
    en: 'This bag is not one of yours, or has not reached this phone yet.',
    si: 'මෙම බෑගය ඔබේ එකක් නොවේ, නැතහොත් එය තවම මෙම දුරකථනයට ලැබී නැත.',
    ta: 'இந்தச் சாக்கு உங்களுடையதல்ல, அல்லது இன்னும் இந்தத் தொலைபேசிக்கு வரவில்லை.',
  },
  bag_added: {
    status: 409,
    en: 'Not saved: another bag was just scanned. Check the bags, and save again.',
    si: 'සුරැකුණේ නැත: දැන් තවත් බෑගයක් ස්කෑන් විය. බෑග් පරීක්ෂා කර නැවත සුරකින්න.',
    ta: 'சேமிக்கப்படவில்லை: இப்போது இன்னொரு சாக்கு ஸ்கேன் செய்யப்பட்டது. சாக்குகளைச் சரிபார்த்து மீண்டும் சேமியுங்கள்.',
  },
  bag_number_taken: {
    status: 409,
    en: 'Another bag has this number.',
    si: 'මෙම අංකය වෙනත් බෑගයකට ඇත.',
    ta: 'இந்த இலக்கம் வேறொரு சாக்குக்கு உள்ளது.',
  },
};
