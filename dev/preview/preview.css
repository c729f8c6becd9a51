@font-face {
  font-family: Barlow-Medium;
  src: url('../../assets/bundled/fonts/Barlow-Medium.ttf');
}
@font-face {
  font-family: Barlow-SemiBold;
  src: url('../../assets/bundled/fonts/Barlow-SemiBold.ttf');
}
@font-face {
  font-family: BarlowCondensed-Bold;
  src: url('../../assets/bundled/fonts/BarlowCondensed-Bold.ttf');
}

body {
  margin: 0;
  background: #332e2a;
  color: #fff6ec;
  color-scheme: dark;
  text-rendering: geometricPrecision;
  font-family: Barlow-Medium;
}
#root {
  display: flex;
  align-items: center;
  justify-content: safe center;
  gap: 32px;
  height: 100dvh;
}

main {
  position: relative;
  flex: none;
  overflow: clip;
  background: #120e0c;
  user-select: none;
}
main.framed {
  border: 10px solid #000;
  border-radius: 44px;
}
main[inert] {
  filter: brightness(0.2);
}
.screen {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  contain: strict;
}

aside {
  display: grid;
  flex: none;
  align-content: start;
  gap: 8px;
  width: 260px;
  height: min(90vh, 800px);
  overflow-y: auto;
}
aside h2 {
  margin: 8px 0 0;
  font: 22px BarlowCondensed-Bold;
}
aside p {
  margin: 0;
  color: #d8cabd;
}
aside label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
aside select,
aside button {
  padding: 8px 12px;
  border: 0;
  border-radius: 10px;
  background: #1e1815;
  font: inherit;
}
aside select {
  width: 140px;
}
aside article {
  display: grid;
  gap: 6px;
  padding: 12px;
  border-radius: 14px;
  background: #4a423c;
}

button,
input {
  text-rendering: inherit;
}
