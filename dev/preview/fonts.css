/* Each family is Inter plus the system's Chinese font of that weight, as on a phone. */
@font-face {
  font-family: 'Inter-Regular';
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: 'Inter-Regular';
  src: local('PingFangSC-Regular'), local('NotoSansCJKsc-Regular'),
    local('Microsoft YaHei');
  unicode-range: U+2E80-9FFF, U+FF00-FFEF;
}
@font-face {
  font-family: 'Inter-Medium';
  src: url('../../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: 'Inter-Medium';
  src: local('PingFangSC-Medium'), local('NotoSansCJKsc-Medium'),
    local('NotoSansCJKsc-Regular'), local('Microsoft YaHei');
  unicode-range: U+2E80-9FFF, U+FF00-FFEF;
}
@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: 'Inter-SemiBold';
  src: local('PingFangSC-Semibold'), local('NotoSansCJKsc-Bold'),
    local('Microsoft YaHei Bold');
  unicode-range: U+2E80-9FFF, U+FF00-FFEF;
}
@font-face {
  font-family: 'Inter-Bold';
  src: url('../../assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: 'Inter-Bold';
  src: local('PingFangSC-Semibold'), local('NotoSansCJKsc-Bold'),
    local('Microsoft YaHei Bold');
  unicode-range: U+2E80-9FFF, U+FF00-FFEF;
}
