export default {
  book_number_taken: {
    status: 409,
    en: 'Another grower of this factory has book number %{number}. The next free one is %{free}.',
    si: 'පොත් අංකය %{number} මෙම කර්මාන්තශාලාවේ වෙනත් වගාකරුවෙකුට ඇත. ඊළඟ හිස් අංකය %{free}.',
    ta: 'புத்தக இலக்கம் %{number} இந்தத் தொழிற்சாலையின் வேறொரு செய்கையாளருக்கு உள்ளது. அடுத்த வெற்று இலக்கம் %{free}.',
  },
  center_not_empty: {
    status: 409,
    en: 'Move this centre’s growers to another centre first.',
    si: 'පළමුව මෙම ස්ථානයේ වගාකරුවන් වෙනත් ස්ථානයකට මාරු කරන්න.',
    ta: 'முதலில் இந்த நிலையத்தின் செய்கையாளர்களை வேறு நிலையத்துக்கு மாற்றுங்கள்.',
  },
  not_factory_staff: {
    status: 400,
    en: 'Choose an approved person of this factory with the right role.',
    si: 'මෙම කර්මාන්තශාලාවේ අදාළ කාර්යභාරය ඇති, අනුමත අයෙකු තෝරන්න.',
    ta: 'இந்தத் தொழிற்சாலையில் உரிய பணிக்கு அங்கீகரிக்கப்பட்ட ஒருவரைத் தெரிவுசெய்யுங்கள்.',
  },
  likely_duplicate: {
    status: 409,
    en: 'This may be %{name}, who is registered already.',
    si: 'මේ දැනටමත් ලියාපදිංචි වී ඇති %{name} විය හැක.',
    ta: 'இவர் ஏற்கனவே பதிவாகியுள்ள %{name} ஆக இருக்கலாம்.',
  },
  tag_taken_elsewhere: {
    status: 409,
    en: 'This tag belongs to a grower of another centre.',
    si: 'මෙම ටැගය වෙනත් ස්ථානයක වගාකරුවෙකුට අයත් වේ.',
    ta: 'இந்த டேக் வேறொரு நிலையத்தின் செய்கையாளருக்கு உரியது.',
  },
  tag_taken: {
    status: 409,
    en: 'This tag belongs to %{name}.',
    si: 'මෙම ටැගය %{name}ට අයත් වේ.',
    ta: 'இந்த டேக் %{name} என்பவருக்கு உரியது.',
  },
  grower_owns_details: {
    status: 403,
    en: 'This grower has their own account, so only they can change this.',
    si: 'මෙම වගාකරුට තමන්ගේම ගිණුමක් ඇති නිසා මෙය වෙනස් කළ හැක්කේ ඔවුන්ට පමණි.',
    ta: 'இந்தச் செய்கையாளருக்குச் சொந்தக் கணக்கு இருப்பதால், அவர் மட்டுமே இதை மாற்றலாம்.',
  },
  already_claimed: {
    status: 409,
    en: 'This book is already joined to the grower’s own account.',
    si: 'මෙම පොත දැනටමත් වගාකරුගේ ගිණුමට සම්බන්ධ කර ඇත.',
    ta: 'இந்தப் புத்தகம் ஏற்கனவே செய்கையாளரின் கணக்குடன் இணைக்கப்பட்டுள்ளது.',
  },
  already_member: {
    status: 409,
    en: 'You already supply this centre.',
    si: 'ඔබ දැනටමත් මෙම ස්ථානයට දළු සපයයි.',
    ta: 'நீங்கள் ஏற்கனவே இந்த நிலையத்துக்குக் கொழுந்து வழங்குகிறீர்கள்.',
  },
  already_asked: {
    status: 409,
    en: 'You have already asked a centre. Cancel that request first.',
    si: 'ඔබ දැනටමත් ස්ථානයකින් ඉල්ලා ඇත. පළමුව එම ඉල්ලීම ඉවත් කරගන්න.',
    ta: 'நீங்கள் ஏற்கனவே ஒரு நிலையத்திடம் கேட்டுள்ளீர்கள். முதலில் அந்தக் கோரிக்கையை மீளப்பெறுங்கள்.',
  },
  join_answered: {
    status: 409,
    en: 'This request to join has already been answered.',
    si: 'එක් වීමේ මෙම ඉල්ලීමට දැනටමත් පිළිතුරු දී ඇත.',
    ta: 'இணைவதற்கான இந்தக் கோரிக்கைக்கு ஏற்கனவே பதிலளிக்கப்பட்டுள்ளது.',
  },
};
