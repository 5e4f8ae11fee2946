@font-face {
  font-family: Pretendard-Medium;
  src: url('./fonts/Pretendard-Medium.subset.woff2');
  font-display: swap;
}
@font-face {
  font-family: Pretendard-SemiBold;
  src: url('./fonts/Pretendard-SemiBold.subset.woff2');
  font-display: swap;
}
@font-face {
  font-family: Pretendard-Bold;
  src: url('./fonts/Pretendard-Bold.subset.woff2');
  font-display: swap;
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
  font-display: block;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
}
