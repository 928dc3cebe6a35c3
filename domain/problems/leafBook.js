export default {
  query_answered: {
    status: 409,
    en: 'Someone has already answered this query.',
    si: 'මෙම විමසීමට දැනටමත් කෙනෙකු පිළිතුරු දී ඇත.',
    ta: 'இந்தக் கேள்விக்கு ஏற்கனவே ஒருவர் பதிலளித்துவிட்டார்.',
  },
};
