// Raised on the phone alone, by scanning, printing, sharing and location.
export default {
  tag_not_read: {
    status: 400,
    en: 'Tag not read. Hold still and try again.',
    si: 'ටැගය කියවුණේ නැත. සොලවන්නේ නැතිව තබාගෙන නැවත උත්සාහ කරන්න.',
    ta: 'டேக் வாசிக்கப்படவில்லை. அசையாமல் பிடித்து மீண்டும் முயற்சியுங்கள்.',
  },
  tag_not_written: {
    status: 400,
    en: 'Tag not written. Touch it again and hold still.',
    si: 'ටැගයට ලියැවුණේ නැත. එය නැවත තබා, සොලවන්නේ නැතිව ඉන්න.',
    ta: 'டேக்கில் எழுதப்படவில்லை. மீண்டும் தொட்டு அசையாமல் பிடியுங்கள்.',
  },
  tag_read_only: {
    status: 400,
    en: 'This tag cannot be written to. Use another tag.',
    si: 'මෙම ටැගයට ලිවිය නොහැක. වෙනත් ටැගයක් භාවිත කරන්න.',
    ta: 'இந்த டேக்கில் எழுத முடியாது. வேறு டேக்கைப் பயன்படுத்துங்கள்.',
  },
  tag_blank: {
    status: 400,
    en: 'This tag is blank. It has not been issued yet.',
    si: 'මෙම ටැගය හිස්. එය තවම නිකුත් කර නැත.',
    ta: 'இந்த டேக் வெறுமையானது. இது இன்னும் வழங்கப்படவில்லை.',
  },
  tag_foreign: {
    status: 400,
    en: 'This is not a Tea Grower tag.',
    si: 'මෙය මෙම යෙදුමේ ටැගයක් නොවේ.',
    ta: 'இது இந்தச் செயலியின் டேக் அல்ல.',
  },
  code_foreign: {
    status: 400,
    en: 'This is not a Tea Grower code.',
    si: 'මෙය මෙම යෙදුමේ කේතයක් නොවේ.',
    ta: 'இது இந்தச் செயலியின் குறியீடு அல்ல.',
  },
  code_newer: {
    status: 400,
    en: 'This card needs a newer version of the app.',
    si: 'මෙම කාඩ්පතට යෙදුමේ අලුත් අනුවාදයක් අවශ්‍යයි.',
    ta: 'இந்த அட்டைக்குச் செயலியின் புதிய பதிப்பு தேவை.',
  },
  grower_unknown: {
    status: 400,
    en: 'This grower is not on your list. Sync, or ask the office.',
    si: 'මෙම වගාකරු ඔබේ ලැයිස්තුවේ නැත. සටහන් යාවත්කාලීන කරන්න, නැතහොත් කාර්යාලයෙන් විමසන්න.',
    ta: 'இந்தச் செய்கையாளர் உங்கள் பட்டியலில் இல்லை. பதிவுகளைப் புதுப்பியுங்கள், அல்லது அலுவலகத்தில் கேளுங்கள்.',
  },
  bag_not_grower: {
    status: 400,
    en: 'This is a bag’s tag. Scan the grower’s card first.',
    si: 'මෙය බෑගයක ටැගයකි. පළමුව වගාකරුගේ කාඩ්පත ස්කෑන් කරන්න.',
    ta: 'இது சாக்கின் டேக். முதலில் செய்கையாளரின் அட்டையை ஸ்கேன் செய்யுங்கள்.',
  },
  grower_not_bag: {
    status: 400,
    en: 'This is a grower’s card, not a bag’s tag.',
    si: 'මෙය වගාකරුවෙකුගේ කාඩ්පතකි, බෑගයක ටැගයක් නොවේ.',
    ta: 'இது செய்கையாளரின் அட்டை, சாக்கின் டேக் அல்ல.',
  },
  finish_first: {
    status: 400,
    en: 'Save or discard this weighing before the one for %{name}.',
    si: '%{name}ගේ කිරුමට පෙර මෙම කිරුම සුරකින්න හෝ ඉවත දමන්න.',
    ta: '%{name} என்பவரின் நிறுவைக்கு முன் இதைச் சேமியுங்கள் அல்லது கைவிடுங்கள்.',
  },
  print_failed: {
    status: 400,
    en: 'This could not be printed. Try again.',
    si: 'මෙය මුද්‍රණය කළ නොහැකි විය. නැවත උත්සාහ කරන්න.',
    ta: 'இதை அச்சிட முடியவில்லை. மீண்டும் முயற்சியுங்கள்.',
  },
  share_failed: {
    status: 400,
    en: 'This could not be shared. Try again.',
    si: 'මෙය බෙදාගත නොහැකි විය. නැවත උත්සාහ කරන්න.',
    ta: 'இதைப் பகிர முடியவில்லை. மீண்டும் முயற்சியுங்கள்.',
  },
  location_denied: {
    status: 400,
    en: 'Location is not allowed. Allow it in the settings.',
    si: 'පිහිටීම බැලීමට අවසර නැත. සැකසුම්වලින් අවසර දෙන්න.',
    ta: 'இருப்பிடத்துக்கு அனுமதி இல்லை. அமைப்புகளில் அனுமதியுங்கள்.',
  },
  location_unavailable: {
    status: 400,
    en: 'No position yet. Turn on location and stand under open sky.',
    si: 'පිහිටීම තවම ලැබී නැත. දුරකථනයේ පිහිටීම් සේවාව සක්‍රිය කර එළිමහනේ සිටින්න.',
    ta: 'இருப்பிடம் இன்னும் கிடைக்கவில்லை. இருப்பிடச் சேவையை இயக்கி, திறந்த வெளியில் நில்லுங்கள்.',
  },
  app_failed: {
    status: 500,
    en: 'Something went wrong in the app. Try again.',
    si: 'යෙදුමේ දෝෂයක් ඇති විය. නැවත උත්සාහ කරන්න.',
    ta: 'செயலியில் பிழை ஏற்பட்டது. மீண்டும் முயற்சியுங்கள்.',
  },
};
