export default {
  book_number_taken: {
    status: 409,
    en: 'Another grower of this factory has book number %{number}.',
    si: 'පොත් අංක %{number} මෙම කර්මාන්තශාලාවේ වෙනත් වගාකරුවෙකුට ඇත.',
    ta: 'புத்தக இலக்கம் %{number} இந்தத் தொழிற்சாலையின் வேறொரு செய்கையாளருக்கு உள்ளது.',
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
    si: 'මෙම කර්මාන්තශාලාවේ අදාළ භූමිකාව ඇති, අනුමත අයෙකු තෝරන්න.',
    ta: 'இந்தத் தொழிற்சாலையில் உரிய பணிக்கு அங்கீகரிக்கப்பட்ட ஒருவரைத் தெரிவுசெய்யுங்கள்.',
  },
};
