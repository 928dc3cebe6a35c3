/*
 * A name may be in any of the three scripts whatever the screen's language, so each family
 * borrows the scripts that it lacks from the others.
 */

@font-face {
  font-family: NotoSans;
  font-weight: normal;
  src: url('../src/assets/fonts/NotoSans.ttf');
}

@font-face {
  font-family: NotoSans;
  font-weight: normal;
  src: url('../src/assets/fonts/NotoSansSinhala.ttf');
  unicode-range: U+0D80-0DFF, U+200C-200D;
}

@font-face {
  font-family: NotoSans;
  font-weight: normal;
  src: url('../src/assets/fonts/NotoSansTamil.ttf');
  unicode-range: U+0B80-0BFF, U+200C-200D;
}

@font-face {
  font-family: NotoSans;
  font-weight: bold;
  src: url('../src/assets/fonts/NotoSans_bold.ttf');
}

@font-face {
  font-family: NotoSans;
  font-weight: bold;
  src: url('../src/assets/fonts/NotoSansSinhala_bold.ttf');
  unicode-range: U+0D80-0DFF, U+200C-200D;
}

@font-face {
  font-family: NotoSans;
  font-weight: bold;
  src: url('../src/assets/fonts/NotoSansTamil_bold.ttf');
  unicode-range: U+0B80-0BFF, U+200C-200D;
}

@font-face {
  font-family: NotoSansSinhala;
  font-weight: normal;
  src: url('../src/assets/fonts/NotoSansSinhala.ttf');
}

@font-face {
  font-family: NotoSansSinhala;
  font-weight: normal;
  src: url('../src/assets/fonts/NotoSansTamil.ttf');
  unicode-range: U+0B80-0BFF, U+200C-200D;
}

@font-face {
  font-family: NotoSansSinhala;
  font-weight: bold;
  src: url('../src/assets/fonts/NotoSansSinhala_bold.ttf');
}

@font-face {
  font-family: NotoSansSinhala;
  font-weight: bold;
  src: url('../src/assets/fonts/NotoSansTamil_bold.ttf');
  unicode-range: U+0B80-0BFF, U+200C-200D;
}

@font-face {
  font-family: NotoSansTamil;
  font-weight: normal;
  src: url('../src/assets/fonts/NotoSansTamil.ttf');
}

@font-face {
  font-family: NotoSansTamil;
  font-weight: normal;
  src: url('../src/assets/fonts/NotoSansSinhala.ttf');
  unicode-range: U+0D80-0DFF, U+200C-200D;
}

@font-face {
  font-family: NotoSansTamil;
  font-weight: bold;
  src: url('../src/assets/fonts/NotoSansTamil_bold.ttf');
}

@font-face {
  font-family: NotoSansTamil;
  font-weight: bold;
  src: url('../src/assets/fonts/NotoSansSinhala_bold.ttf');
  unicode-range: U+0D80-0DFF, U+200C-200D;
}

@font-face {
  font-family: MaterialDesignIcons;
  font-display: block;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
