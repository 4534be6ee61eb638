@font-face {
  font-family: Andika;
  src: url('/fonts/Andika.ttf');
}
@font-face {
  font-family: Andika-Bold;
  src: url('/fonts/Andika-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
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
  user-select: none;
}
