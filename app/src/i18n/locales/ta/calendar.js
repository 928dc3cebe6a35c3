export default {
  months: 'ஜனவரி,பெப்ரவரி,மார்ச்,ஏப்ரல்,மே,ஜூன்,ஜூலை,ஓகஸ்ட்,செப்டெம்பர்,ஒக்டோபர்,நவம்பர்,டிசம்பர்',
  shortMonths: 'ஜன,பெப்,மார்,ஏப்,மே,ஜூன்,ஜூலை,ஓக,செப்,ஒக்,நவ,டிச',
  weekdays: 'ஞாயிறு,திங்கள்,செவ்வாய்,புதன்,வியாழன்,வெள்ளி,சனி',
  shortWeekdays: 'ஞா,தி,செ,பு,வி,வெ,ச',
  morning: 'மு.ப.',
  afternoon: 'பி.ப.',
  patterns: {
    day: 'D MMMM YYYY',
    shortDay: 'D MMMM',
    month: 'MMMM YYYY',
    shortMonth: 'MMM',
    weekday: 'dddd',
    time: 'a\u00A0h:mm',
    dateTime: 'D MMMM YYYY, a\u00A0h:mm',
  },
};
