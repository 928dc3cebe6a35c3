export default {
  no_center: {
    status: 409,
    en: 'Join a collection centre first, so that a collector can see this.',
    si: 'දළු එකතු කරන්නාට මෙය පෙනීමට, පළමුව එකතු කිරීමේ ස්ථානයකට එක් වන්න.',
    ta: 'சேகரிப்பாளர் இதைப் பார்க்க, முதலில் ஒரு சேகரிப்பு நிலையத்தில் இணையுங்கள்.',
  },
  request_answered: {
    status: 409,
    en: 'This request was answered before your cancellation arrived, so it was not cancelled.',
    si: 'ඔබ මෙම ඉල්ලීම ඉවත් කරගැනීමට පෙර එයට පිළිතුරු දී ඇති නිසා එය ඉවත් වුණේ නැත.',
    ta: 'நீங்கள் மீளப்பெற முன்பே இந்தக் கோரிக்கைக்குப் பதிலளிக்கப்பட்டதால், அது மீளப்பெறப்படவில்லை.',
  },
  request_cancelled: {
    status: 409,
    en: 'The grower has already cancelled this request.',
    si: 'වගාකරු දැනටමත් මෙම ඉල්ලීම ඉවත් කරගෙන ඇත.',
    ta: 'செய்கையாளர் ஏற்கனவே இந்தக் கோரிக்கையை மீளப்பெற்றுவிட்டார்.',
  },
  request_move_refused: {
    status: 409,
    en: 'You cannot take this step from the request’s current status.',
    si: 'ඉල්ලීම දැන් ඇති තත්ත්වය අනුව ඔබට මෙය කළ නොහැක.',
    ta: 'கோரிக்கையின் தற்போதைய நிலையில் நீங்கள் இதைச் செய்ய முடியாது.',
  },
  availability_exists: {
    status: 409,
    en: 'You have already given a weight for this date. Change that one.',
    si: 'ඔබ දැනටමත් මෙම දිනයට බරක් දක්වා ඇත. එය වෙනස් කරන්න.',
    ta: 'இந்தத் திகதிக்கு ஏற்கனவே நிறையைக் குறிப்பிட்டுள்ளீர்கள். அதை மாற்றுங்கள்.',
  },
  not_center_staff: {
    status: 400,
    en: 'Choose someone who collects for this centre.',
    si: 'මෙම ස්ථානයට දළු එකතු කරන අයෙකු තෝරන්න.',
    ta: 'இந்த நிலையத்துக்குக் கொழுந்து சேகரிக்கும் ஒருவரைத் தெரிவுசெய்யுங்கள்.',
  },
  business_exists: {
    status: 409,
    en: 'You already have business details. Change those.',
    si: 'ඔබට දැනටමත් ව්‍යාපාර විස්තරයක් ඇත. එය වෙනස් කරන්න.',
    ta: 'உங்களுக்கு ஏற்கனவே வியாபார விபரம் உள்ளது. அதை மாற்றுங்கள்.',
  },
  rating_too_early: {
    status: 409,
    en: 'You can rate a service only after it is done.',
    si: 'සේවාවක් ඇගයිය හැක්කේ එය අවසන් වූ පසුව පමණි.',
    ta: 'சேவை முடிந்த பின்னரே அதை மதிப்பிடலாம்.',
  },
  already_rated: {
    status: 409,
    en: 'You have already rated this service.',
    si: 'ඔබ දැනටමත් මෙම සේවාව අගයා ඇත.',
    ta: 'இந்தச் சேவையை ஏற்கனவே மதிப்பிட்டுவிட்டீர்கள்.',
  },
};
