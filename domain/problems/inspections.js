export default {
  photo_unknown: {
    status: 400,
    en: 'One of the photos is missing. Remove it and add it again.',
    si: 'ඡායාරූපයක් නොමැත. එය ඉවත් කර නැවත එක් කරන්න.',
    ta: 'ஒரு புகைப்படத்தைக் காணவில்லை. அதை நீக்கி மீண்டும் சேருங்கள்.',
  },
  photo_not_image: {
    status: 400,
    en: 'This file is not a photo. Use a JPEG, PNG or WebP picture.',
    si: 'මෙම ගොනුව ඡායාරූපයක් නොවේ. JPEG, PNG හෝ WebP පින්තූරයක් යොදන්න.',
    ta: 'இந்தக் கோப்பு புகைப்படம் அல்ல. JPEG, PNG அல்லது WebP படத்தைப் பயன்படுத்துங்கள்.',
  },
  photo_too_big: {
    status: 413,
    en: 'A photo can be at most %{megabytes} MB.',
    si: 'ඡායාරූපයක උපරිම ප්‍රමාණය MB %{megabytes}කි.',
    ta: 'ஒரு புகைப்படம் அதிகபட்சம் %{megabytes} MB ஆக இருக்கலாம்.',
  },
  photos_unused: {
    status: 429,
    en: 'Too many of your photos belong to no record yet. Send those records first.',
    si: 'ඔබේ ඡායාරූප වැඩි ගණනක් තවම කිසිදු සටහනකට අයත් නැත. පළමුව එම සටහන් යවන්න.',
    ta: 'உங்கள் பல புகைப்படங்கள் இன்னும் எந்தப் பதிவுடனும் சேரவில்லை. முதலில் அந்தப் பதிவுகளை அனுப்புங்கள்.',
  },
  photo_failed: {
    status: 400,
    en: 'The photo could not be added. Try again, or choose another.',
    si: 'ඡායාරූපය එක් කළ නොහැකි විය. නැවත උත්සාහ කරන්න, නැතහොත් වෙනත් එකක් තෝරන්න.',
    ta: 'புகைப்படத்தைச் சேர்க்க முடியவில்லை. மீண்டும் முயற்சியுங்கள், அல்லது வேறொன்றைத் தெரிவுசெய்யுங்கள்.',
  },
  signature_needed: {
    status: 400,
    en: 'A signature is needed. A dot is not enough.',
    si: 'අත්සනක් අවශ්‍යයි. තිතක් ප්‍රමාණවත් නැත.',
    ta: 'கையொப்பம் தேவை. ஒரு புள்ளி போதாது.',
  },
  signature_invalid: {
    status: 400,
    en: 'A signature can hold only drawn lines. Clear it and sign again.',
    si: 'අත්සනක තිබිය හැක්කේ ඇඳි රේඛා පමණි. එය මකා නැවත අත්සන් කරන්න.',
    ta: 'கையொப்பத்தில் வரைந்த கோடுகள் மட்டுமே இருக்கலாம். அழித்துவிட்டு மீண்டும் கையொப்பமிடுங்கள்.',
  },
  signature_too_long: {
    status: 400,
    en: 'This signature has too many lines. Clear it and sign again.',
    si: 'මෙම අත්සනේ රේඛා වැඩියි. එය මකා නැවත අත්සන් කරන්න.',
    ta: 'இந்தக் கையொப்பத்தில் கோடுகள் அதிகம். அழித்துவிட்டு மீண்டும் கையொப்பமிடுங்கள்.',
  },
  task_closed: {
    status: 409,
    en: 'This task is no longer open. It was decided or withdrawn.',
    si: 'මෙම කාර්යය අවසන්. එය ගැන තීරණයක් ගෙන ඇත, නැතහොත් එය ඉවත් කරගෙන ඇත.',
    ta: 'இந்த வேலை முடிந்துவிட்டது. அது தீர்மானிக்கப்பட்டது அல்லது மீளப்பெறப்பட்டது.',
  },
};
