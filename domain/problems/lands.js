export default {
  boundary_too_few: {
    status: 400,
    en: 'Mark at least 3 corners of the land.',
    si: 'ඉඩමේ කොන් අවම වශයෙන් 3ක් ලකුණු කරන්න.',
    ta: 'காணியின் குறைந்தது 3 மூலைகளைக் குறியுங்கள்.',
  },
  boundary_crosses: {
    status: 400,
    en: 'The boundary crosses itself. Undo, and mark the corners in order.',
    si: 'මායිම් රේඛා එකිනෙක කැපේ. ලකුණු ආපසු ගෙන, කොන් පිළිවෙළට ලකුණු කරන්න.',
    ta: 'எல்லைக் கோடுகள் ஒன்றையொன்று வெட்டுகின்றன. பின்வாங்கி, மூலைகளை வரிசையாகக் குறியுங்கள்.',
  },
  boundary_no_area: {
    status: 400,
    en: 'These points are in a line. Mark corners all around the land.',
    si: 'මෙම ලකුණු ඇත්තේ එකම රේඛාවකයි. ඉඩම වටා කොන් ලකුණු කරන්න.',
    ta: 'இந்தப் புள்ளிகள் ஒரே கோட்டில் உள்ளன. காணியைச் சுற்றி மூலைகளைக் குறியுங்கள்.',
  },
  verification_fixed: {
    status: 403,
    en: 'You can submit a land, but only an inspection decides the rest.',
    si: 'ඔබට ඉඩමක් ඉදිරිපත් කළ හැක. ඉතිරිය තීරණය වන්නේ පරීක්ෂණයකින් පමණි.',
    ta: 'காணியை நீங்கள் சமர்ப்பிக்கலாம். மீதியைப் பரிசோதனை மட்டுமே தீர்மானிக்கும்.',
  },
  weather_not_set_up: {
    status: 503,
    en: 'This server has no weather source. Its operator needs to set WEATHER_URL.',
    si: 'මෙම සර්වරයට කාලගුණ සේවාවක් නැත. සර්වරය භාර අය WEATHER_URL සැකසිය යුතුයි.',
    ta: 'இந்தச் சர்வருக்கு வானிலைச் சேவை இல்லை. சர்வர் பொறுப்பாளர் WEATHER_URL ஐ அமைக்க வேண்டும்.',
  },
  weather_failed: {
    status: 502,
    en: 'The weather source gave no forecast. Try again later.',
    si: 'කාලගුණ සේවාවෙන් අනාවැකියක් ලැබුණේ නැත. පසුව නැවත උත්සාහ කරන්න.',
    ta: 'வானிலைச் சேவையிலிருந்து முன்னறிவிப்பு கிடைக்கவில்லை. பின்னர் மீண்டும் முயற்சியுங்கள்.',
  },
};
