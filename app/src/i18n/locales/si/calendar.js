export default {
  months: 'ජනවාරි,පෙබරවාරි,මාර්තු,අප්‍රේල්,මැයි,ජූනි,ජූලි,අගෝස්තු,සැප්තැම්බර්,ඔක්තෝබර්,නොවැම්බර්,දෙසැම්බර්',
  shortMonths: 'ජන,පෙබ,මාර්තු,අප්‍රේල්,මැයි,ජූනි,ජූලි,අගෝ,සැප්,ඔක්,නොවැ,දෙසැ',
  weekdays: 'ඉරිදා,සඳුදා,අඟහරුවාදා,බදාදා,බ්‍රහස්පතින්දා,සිකුරාදා,සෙනසුරාදා',
  shortWeekdays: 'ඉරි,සඳු,අඟ,බදා,බ්‍රහ,සිකු,සෙන',
  morning: 'පෙ.ව.',
  afternoon: 'ප.ව.',
  patterns: {
    day: 'YYYY MMMM D',
    shortDay: 'MMMM D',
    month: 'YYYY MMMM',
    shortMonth: 'MMM',
    weekday: 'dddd',
    time: 'a\u00A0h:mm',
    dateTime: 'YYYY MMMM D, a\u00A0h:mm',
  },
};
