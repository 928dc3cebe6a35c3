export default {
  bad_request: {
    status: 400,
    en: 'The server could not read this request.',
    si: 'සර්වරයට මෙම ඉල්ලීම කියවිය නොහැකි විය.',
    ta: 'இந்தக் கோரிக்கையைச் சர்வரால் வாசிக்க முடியவில்லை.',
  },
  cursor_invalid: {
    status: 400,
    en: 'This list position is not valid. Load the list from the start.',
    si: 'ලැයිස්තුවේ මෙම ස්ථානය වලංගු නැත. ලැයිස්තුව මුල සිට ලබා ගන්න.',
    ta: 'பட்டியலின் இந்த இடம் செல்லுபடியற்றது. பட்டியலை முதலிலிருந்து பெறுங்கள்.',
  },
  signed_out: {
    status: 401,
    en: 'Sign in again. Your unsent changes are kept.',
    si: 'නැවත පිවිසෙන්න. ඔබ නොයැවූ වෙනස්කම් සුරැකිව ඇත.',
    ta: 'மீண்டும் உள்நுழையுங்கள். அனுப்பப்படாத மாற்றங்கள் பாதுகாப்பாக உள்ளன.',
  },
  forbidden: {
    status: 403,
    en: 'Your account is not allowed to do this.',
    si: 'ඔබේ ගිණුමට මෙය කිරීමට අවසර නැත.',
    ta: 'இதைச் செய்ய உங்கள் கணக்குக்கு அனுமதி இல்லை.',
  },
  account_pending: {
    status: 403,
    en: 'Your account is waiting for approval.',
    si: 'ඔබේ ගිණුම අනුමැතිය ලැබෙන තුරු රැඳී ඇත.',
    ta: 'உங்கள் கணக்கு அங்கீகாரத்துக்காகக் காத்திருக்கிறது.',
  },
  account_suspended: {
    status: 403,
    en: 'Your account is suspended. Ask the factory office.',
    si: 'ඔබේ ගිණුම අත්හිටුවා ඇත. කර්මාන්තශාලා කාර්යාලයෙන් විමසන්න.',
    ta: 'உங்கள் கணக்கு இடைநிறுத்தப்பட்டுள்ளது. தொழிற்சாலை அலுவலகத்தில் கேளுங்கள்.',
  },
  not_found: {
    status: 404,
    en: 'This record was not found. It may have been deleted.',
    si: 'මෙම සටහන හමු වුණේ නැත. එය මකා දමා තිබිය හැක.',
    ta: 'இந்தப் பதிவு கிடைக்கவில்லை. அது நீக்கப்பட்டிருக்கலாம்.',
  },
  id_conflict: {
    status: 409,
    en: 'A different record already has this id.',
    si: 'මෙම හැඳුනුම දැනටමත් වෙනත් සටහනකට ඇත.',
    ta: 'இந்த அடையாளம் ஏற்கனவே வேறொரு பதிவுக்கு உள்ளது.',
  },
  history_restored: {
    status: 409,
    en: 'The server was restored from a backup. Load the list from the start.',
    si: 'සර්වරය බැකප් පිටපතකින් යළි පිහිටුවා ඇත. ලැයිස්තුව මුල සිට ලබා ගන්න.',
    ta: 'சர்வர் காப்புப் பிரதியிலிருந்து மீட்கப்பட்டது. பட்டியலை முதலிலிருந்து பெறுங்கள்.',
  },
  too_big: {
    status: 413,
    en: 'This is too large to send at once.',
    si: 'මෙය එකවර යැවීමට විශාල වැඩියි.',
    ta: 'இது ஒரே தடவையில் அனுப்ப முடியாத அளவு பெரியது.',
  },
  too_often: {
    status: 429,
    en: 'Too many tries. Wait a few minutes and try again.',
    si: 'උත්සාහ කළ වාර ගණන වැඩියි. මිනිත්තු කිහිපයකින් නැවත උත්සාහ කරන්න.',
    ta: 'அதிக தடவைகள் முயன்றுவிட்டீர்கள். சில நிமிடங்களில் மீண்டும் முயற்சியுங்கள்.',
  },
  server_failed: {
    status: 500,
    en: 'The server could not finish this. Try again later.',
    si: 'සර්වරයට මෙය අවසන් කළ නොහැකි විය. පසුව නැවත උත්සාහ කරන්න.',
    ta: 'சர்வரால் இதை முடிக்க முடியவில்லை. பின்னர் மீண்டும் முயற்சியுங்கள்.',
  },
};
