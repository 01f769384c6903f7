/* react-native-web draws a small switch that ignores `thumbColor` when on. This draws a phone's. */
div:has(> input[role="switch"]) {
  width: 51px !important;
  height: 31px !important;
}

div:has(> input[role="switch"]) > div:nth-child(1) {
  height: 100% !important;
  border-radius: 16px !important;
}

div:has(> input[role="switch"]) > div:nth-child(2) {
  left: 0 !important;
  width: 27px !important;
  height: 27px !important;
  margin: 2px !important;
  background-color: white !important;
}

div:has(> input[role="switch"]:checked) > div:nth-child(2) {
  left: 20px !important;
}
