export default {
  chooseLanguage: 'ඔබේ භාෂාව තෝරන්න',
  signIn: 'පිවිසෙන්න',
  signInHint: 'ඔබේ දුරකථන අංකය සහ මුරපදය යොදා පිවිසෙන්න.',
  tryDemo: 'ආදර්ශනය අත්හදා බලන්න',
  server: 'සේවාදායකයේ ලිපිනය',
  serverHint: 'මෙම ලිපිනය ඔබේ කර්මාන්තශාලාවෙන් ලැබේ.',
};
