@font-face {
  font-family: Pretendard-Regular;
  src: url(/fonts/Pretendard-Regular.otf);
}
@font-face {
  font-family: Pretendard-SemiBold;
  src: url(/fonts/Pretendard-SemiBold.otf);
}
@font-face {
  font-family: Pretendard-Bold;
  src: url(/fonts/Pretendard-Bold.otf);
}
@font-face {
  font-family: Ionicons;
  src: url(/fonts/Ionicons.ttf);
}
