export default {
  thread_closed: {
    status: 403,
    en: 'Messages go between a grower and an inspector of their district, or a provider who serves them.',
    si: 'පණිවිඩ යැවිය හැක්කේ වගාකරුවෙකු සහ එම දිස්ත්‍රික්කයේ පරීක්ෂකවරයෙකු හෝ ඔවුන්ට සේවා සපයන්නෙකු අතර පමණි.',
    ta: 'ஒரு செய்கையாளர் தமது மாவட்டப் பரிசோதகருடன் அல்லது தமக்குச் சேவை வழங்குபவருடன் மட்டுமே செய்திகளைப் பரிமாறலாம்.',
  },
};
