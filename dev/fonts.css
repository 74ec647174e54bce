@font-face {
  font-family: 'Mulish-Bold';
  src: url('../src/assets/fonts/Mulish-Bold.ttf');
}
@font-face {
  font-family: 'Mulish-ExtraBold';
  src: url('../src/assets/fonts/Mulish-ExtraBold.ttf');
}
@font-face {
  font-family: 'Mulish-Regular';
  src: url('../src/assets/fonts/Mulish-Regular.ttf');
}
@font-face {
  font-family: 'Mulish-SemiBold';
  src: url('../src/assets/fonts/Mulish-SemiBold.ttf');
}
@font-face {
  font-family: 'Vazirmatn-Bold';
  src: url('../src/assets/fonts/Vazirmatn-Bold.ttf');
}
@font-face {
  font-family: 'Vazirmatn-ExtraBold';
  src: url('../src/assets/fonts/Vazirmatn-ExtraBold.ttf');
}
@font-face {
  font-family: 'Vazirmatn-Regular';
  src: url('../src/assets/fonts/Vazirmatn-Regular.ttf');
}
@font-face {
  font-family: 'Vazirmatn-SemiBold';
  src: url('../src/assets/fonts/Vazirmatn-SemiBold.ttf');
}
