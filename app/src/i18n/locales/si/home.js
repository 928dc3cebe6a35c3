export default {
  online: 'සම්බන්ධයි',
  offline: 'සම්බන්ධ නැත',
  profile: 'මගේ විස්තර',
  tabs: {
    Home: 'මුල් පිටුව',
    LeafBook: 'දළු පොත',
    Requests: 'ඉල්ලීම්',
    Growers: 'වගාකරුවන්',
    DaySheet: 'දින සටහන',
    Approvals: 'අනුමැති',
    Messages: 'පණිවිඩ',
    Services: 'සේවා',
  },
};
