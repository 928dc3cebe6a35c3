export default {
  online: 'සබැඳියි',
  offline: 'නොබැඳියි',
  profile: 'පැතිකඩ',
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
