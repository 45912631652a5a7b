@font-face {
  font-family: SourceSans3-Regular;
  src: url("../assets/fonts/SourceSans3-Regular.ttf");
}
@font-face {
  font-family: SourceSans3-SemiBold;
  src: url("../assets/fonts/SourceSans3-SemiBold.ttf");
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url("@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf");
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
}
#root {
  display: flex;
}
