@font-face {
  font-family: Montserrat-Regular;
  src: url(/assets/src/assets/fonts/Montserrat-Regular.ttf);
}
@font-face {
  font-family: Montserrat-Medium;
  src: url(/assets/src/assets/fonts/Montserrat-Medium.ttf);
}
@font-face {
  font-family: Montserrat-SemiBold;
  src: url(/assets/src/assets/fonts/Montserrat-SemiBold.ttf);
}
@font-face {
  font-family: Montserrat-Bold;
  src: url(/assets/src/assets/fonts/Montserrat-Bold.ttf);
}
