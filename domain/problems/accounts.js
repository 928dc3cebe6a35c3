export default {
  wrong_password: {
    status: 401,
    en: 'The phone number or password is wrong.',
    si: 'දුරකථන අංකය හෝ මුරපදය වැරදියි.',
    ta: 'தொலைபேசி இலக்கம் அல்லது கடவுச்சொல் தவறானது.',
  },
  phone_taken: {
    status: 409,
    en: 'This phone number already has an account. Sign in instead.',
    si: 'මෙම දුරකථන අංකයට දැනටමත් ගිණුමක් ඇත. එයට පිවිසෙන්න.',
    ta: 'இந்தத் தொலைபேசி இலக்கத்துக்கு ஏற்கனவே கணக்கு உள்ளது. உள்நுழையுங்கள்.',
  },
  password_length: {
    status: 400,
    en: 'A password needs %{min} to %{max} characters.',
    si: 'මුරපදයක අකුරු %{min} සිට %{max} දක්වා තිබිය යුතුයි.',
    ta: 'கடவுச்சொல்லில் %{min} முதல் %{max} வரை எழுத்துகள் இருக்க வேண்டும்.',
  },
};
