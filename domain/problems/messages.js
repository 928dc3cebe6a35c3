export default {
  thread_closed: {
    status: 403,
    en: 'Messages go between a grower and an inspector of their district, or a provider who serves them.',
    si: 'පණිවිඩ යැවිය හැක්කේ වගාකරුවෙකු සහ එම දිස්ත්‍රික්කයේ පරීක්ෂකවරයෙකු හෝ ඔවුන්ට සේවා සපයන්නෙකු අතර පමණි.',
    ta: 'செய்கையாளருக்கும் அவரது மாவட்டப் பரிசோதகர் அல்லது அவருக்குச் சேவை வழங்குநருக்கும் இடையில் மட்டுமே செய்திகள் அனுப்பலாம்.',
  },
};
