// What the app itself says about its link to the server and its storage. No server sends these.
export default {
  no_connection: {
    status: 503,
    en: 'The server cannot be reached. Check your signal and data, then try again.',
    si: 'සර්වරයට සම්බන්ධ විය නොහැක. සිග්නල් සහ ඩේටා පරීක්ෂා කර නැවත උත්සාහ කරන්න.',
    ta: 'சர்வரை அணுக முடியவில்லை. சிக்னலையும் டேட்டாவையும் சரிபார்த்து மீண்டும் முயற்சியுங்கள்.',
  },
  server_unavailable: {
    status: 503,
    en: 'The server is not answering. Try again later.',
    si: 'සර්වරයෙන් පිළිතුරක් නැත. පසුව නැවත උත්සාහ කරන්න.',
    ta: 'சர்வர் பதிலளிக்கவில்லை. பின்னர் மீண்டும் முயற்சியுங்கள்.',
  },
  address_invalid: {
    status: 422,
    en: 'Enter the server address that your factory gave you, such as https://leaf.example.lk.',
    si: 'කර්මාන්තශාලාව ලබා දුන් සර්වරයේ ලිපිනය ඇතුළත් කරන්න. උදා: https://leaf.example.lk',
    ta: 'தொழிற்சாலை தந்த சர்வர் முகவரியை உள்ளிடுங்கள். உதாரணம்: https://leaf.example.lk',
  },
  storage_full: {
    status: 507,
    en: 'Not saved: this device has no room. Free some space, then try again.',
    si: 'සුරැකුණේ නැත: මෙම උපාංගයේ ඉඩ නැත. ඉඩ නිදහස් කර නැවත උත්සාහ කරන්න.',
    ta: 'சேமிக்கப்படவில்லை: இந்தச் சாதனத்தில் இடமில்லை. இடத்தை விடுவித்து மீண்டும் முயற்சியுங்கள்.',
  },
  awaits_other_phone: {
    status: 409,
    en: 'The server was restored from a backup, and lacks a record that this needs. It goes by itself once that record is back. Tell the factory office.',
    si: 'සර්වරය බැකප් පිටපතකින් යළි පිහිටුවා ඇති අතර, මෙයට අවශ්‍ය සටහනක් එහි නැත. එම සටහන ලැබුණු විට මෙය ඉබේම යැවේ. කර්මාන්තශාලා කාර්යාලයට දන්වන්න.',
    ta: 'சர்வர் காப்புப் பிரதியிலிருந்து மீட்கப்பட்டது; இதற்குத் தேவையான பதிவொன்று அங்கு இல்லை. அந்தப் பதிவு வந்ததும் இது தானாகவே அனுப்பப்படும். தொழிற்சாலை அலுவலகத்துக்குத் தெரிவியுங்கள்.',
  },
  app_outdated: {
    status: 409,
    en: 'A newer version of the app saved the records on this device. Update the app to open them.',
    si: 'මෙම උපාංගයේ සටහන් සුරැකුවේ යෙදුමේ අලුත් අනුවාදයකින්. ඒවා විවෘත කිරීමට අලුත් අනුවාදය ලබාගන්න.',
    ta: 'இந்தச் சாதனத்திலுள்ள பதிவுகளைச் செயலியின் புதிய பதிப்பு சேமித்துள்ளது. அவற்றைத் திறக்கப் புதிய பதிப்பைப் பெறுங்கள்.',
  },
};
