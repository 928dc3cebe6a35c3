export default {
  price_locked: {
    status: 409,
    en: 'This month’s payouts have been generated, so its price cannot change.',
    si: 'මෙම මාසයේ ගෙවීම් සකසා ඇති නිසා එහි මිල වෙනස් කළ නොහැක.',
    ta: 'இந்த மாதக் கொடுப்பனவுகள் தயாரிக்கப்பட்டுவிட்டதால் அதன் விலையை மாற்ற முடியாது.',
  },
  price_exists: {
    status: 409,
    en: 'This month already has a price of Rs %{amount}. Change that price, or discard this one.',
    si: 'මෙම මාසයට දැනටමත් රු. %{amount}ක මිලක් ඇත. එම මිල වෙනස් කරන්න, නැතහොත් මෙය ඉවත දමන්න.',
    ta: 'இந்த மாதத்துக்கு ஏற்கனவே ரூ. %{amount} விலை உள்ளது. அந்த விலையை மாற்றுங்கள், அல்லது இதைக் கைவிடுங்கள்.',
  },
  budget_exists: {
    status: 409,
    en: 'This month already has a budget of Rs %{amount}. Change that budget, or discard this one.',
    si: 'මෙම මාසයට දැනටමත් රු. %{amount}ක අයවැයක් ඇත. එම අයවැය වෙනස් කරන්න, නැතහොත් මෙය ඉවත දමන්න.',
    ta: 'இந்த மாதத்துக்கு ஏற்கனவே ரூ. %{amount} பாதீடு உள்ளது. அந்தப் பாதீட்டை மாற்றுங்கள், அல்லது இதைக் கைவிடுங்கள்.',
  },
  month_not_ended: {
    status: 409,
    en: 'Payouts can be generated once the month has ended.',
    si: 'ගෙවීම් සැකසිය හැක්කේ මාසය අවසන් වූ පසුවයි.',
    ta: 'மாதம் முடிந்த பின்னரே கொடுப்பனவுகளைத் தயாரிக்க முடியும்.',
  },
  price_missing: {
    status: 409,
    en: 'Set this month’s price first.',
    si: 'පළමුව මෙම මාසයේ මිල නියම කරන්න.',
    ta: 'முதலில் இந்த மாதத்தின் விலையை நிர்ணயியுங்கள்.',
  },
  payouts_changed: {
    status: 409,
    en: 'The totals have changed since you looked. Check them again.',
    si: 'ඔබ බැලූ පසු එකතුව වෙනස් වී ඇත. නැවත පරීක්ෂා කරන්න.',
    ta: 'நீங்கள் பார்த்த பின் மொத்தங்கள் மாறியுள்ளன. மீண்டும் சரிபாருங்கள்.',
  },
  payouts_blocked: {
    status: 409,
    en: 'The server was restored from a backup. A factory admin must first confirm which payouts were already paid.',
    si: 'සර්වරය බැකප් පිටපතකින් යළි පිහිටුවා ඇත. දැනටමත් ගෙවා ඇති ගෙවීම් මොනවාදැයි කර්මාන්තශාලා පරිපාලකයෙකු පළමුව තහවුරු කළ යුතුයි.',
    ta: 'சர்வர் காப்புப் பிரதியிலிருந்து மீட்கப்பட்டது. ஏற்கனவே செலுத்திய கொடுப்பனவுகளைத் தொழிற்சாலை நிர்வாகி முதலில் உறுதிப்படுத்த வேண்டும்.',
  },
  not_restored: {
    status: 409,
    en: 'Payouts are not waiting for this confirmation. Sync, and look again.',
    si: 'ගෙවීම් මෙම තහවුරු කිරීම සඳහා රැඳී නැත. සටහන් යාවත්කාලීන කර නැවත බලන්න.',
    ta: 'கொடுப்பனவுகள் இந்த உறுதிப்படுத்தலுக்காகக் காத்திருக்கவில்லை. பதிவுகளைப் புதுப்பித்து மீண்டும் பாருங்கள்.',
  },
  run_file_invalid: {
    status: 400,
    en: 'Choose a payout file that this factory exported, with its second sheet unchanged.',
    si: 'මෙම කර්මාන්තශාලාව ලබාගත්, දෙවන පත්‍රය වෙනස් නොකළ ගෙවීම් ගොනුවක් තෝරන්න.',
    ta: 'இந்தத் தொழிற்சாலை எடுத்த, இரண்டாவது தாள் மாற்றப்படாத கொடுப்பனவுக் கோப்பைத் தெரிவுசெய்யுங்கள்.',
  },
  run_conflict: {
    status: 409,
    en: 'This month already has a different run under that number, or was paid at another price.',
    si: 'මෙම මාසයට එම අංකයෙන් වෙනත් ගෙවීම් වටයක් දැනටමත් ඇත, නැතහොත් වෙනත් මිලකට ගෙවා ඇත.',
    ta: 'இந்த மாதத்துக்கு அதே இலக்கத்தில் வேறு கொடுப்பனவுச் சுற்று உள்ளது, அல்லது வேறு விலையில் செலுத்தப்பட்டுள்ளது.',
  },
  run_price_differs: {
    status: 409,
    en: 'The server has Rs %{amount} as this month’s price. Correct the price first.',
    si: 'සර්වරයේ මෙම මාසයේ මිල රු. %{amount}කි. පළමුව මිල නිවැරදි කරන්න.',
    ta: 'சர்வரில் இந்த மாத விலை ரூ. %{amount}. முதலில் விலையைத் திருத்துங்கள்.',
  },
  run_not_reproduced: {
    status: 409,
    en: 'The weighings on the server come to Rs %{amount}. Wait until every collector has synced, or use the run’s exported file.',
    si: 'සර්වරයේ ඇති කිරුම්වල එකතුව රු. %{amount}කි. දළු එකතු කරන සියලු දෙනා සටහන් යාවත්කාලීන කරන තුරු සිටින්න, නැතහොත් එම වටයේ ගොනුව යොදන්න.',
    ta: 'சர்வரிலுள்ள நிறுவைகளின் மொத்தம் ரூ. %{amount}. எல்லாச் சேகரிப்பாளர்களும் பதிவுகளைப் புதுப்பிக்கும் வரை காத்திருங்கள், அல்லது அந்தச் சுற்றின் கோப்பைப் பயன்படுத்துங்கள்.',
  },
};
