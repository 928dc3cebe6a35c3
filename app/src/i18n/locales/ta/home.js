export default {
  online: 'இணைப்பில்',
  offline: 'இணைப்பில்லை',
  profile: 'எனது விபரம்',
  tabs: {
    Home: 'முகப்பு',
    LeafBook: 'கொழுந்துப் புத்தகம்',
    Requests: 'கோரிக்கைகள்',
    Growers: 'செய்கையாளர்',
    DaySheet: 'நாள் பதிவு',
    Approvals: 'அங்கீகாரம்',
    Messages: 'செய்திகள்',
    Services: 'சேவைகள்',
  },
};
