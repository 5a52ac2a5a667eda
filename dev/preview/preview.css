@font-face {
  font-family: IBMPlexSansArabic-Regular;
  src: url('../../assets/fonts/IBMPlexSansArabic-Regular.ttf');
}
@font-face {
  font-family: IBMPlexSansArabic-Medium;
  src: url('../../assets/fonts/IBMPlexSansArabic-Medium.ttf');
}
@font-face {
  font-family: IBMPlexSansArabic-SemiBold;
  src: url('../../assets/fonts/IBMPlexSansArabic-SemiBold.ttf');
}
@font-face {
  font-family: IBMPlexSansArabic-Bold;
  src: url('../../assets/fonts/IBMPlexSansArabic-Bold.ttf');
}
@font-face {
  font-family: Ionicons;
  src: url('../../node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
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
/* A phone draws neither scroll bars nor a browser's focus ring around text inputs. */
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

#root.desk {
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #e2e8f0;
}
.desk iframe {
  width: 390px;
  height: min(844px, 94vh);
  border: 8px solid #0f172a;
  border-radius: 24px;
}
#panel {
  width: 320px;
  max-height: 94vh;
  overflow-y: auto;
  color: #0f172a;
  font: 14px IBMPlexSansArabic-Regular;
}
#panel section {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-bottom: 10px;
  padding: 12px 14px;
  border-radius: 14px;
  background: #fff;
}
#panel h2 {
  width: 100%;
  margin: 0;
  color: #64748b;
  font: 12px IBMPlexSansArabic-Bold;
  letter-spacing: 0.7px;
  text-transform: uppercase;
}
#panel label,
#panel p {
  width: 100%;
  margin: 0;
}
#panel button {
  padding: 7px 12px;
  border: 0;
  border-radius: 9px;
  background: #e6f4fb;
  color: #0b6a99;
  font: 13px IBMPlexSansArabic-SemiBold;
  text-align: start;
  cursor: pointer;
}
#panel button:disabled {
  opacity: 0.5;
  cursor: default;
}
