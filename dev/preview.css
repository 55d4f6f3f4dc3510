@font-face {
  font-family: Rubik-Regular;
  src: url('../src/assets/fonts/Rubik-Regular.ttf');
}
@font-face {
  font-family: Rubik-Medium;
  src: url('../src/assets/fonts/Rubik-Medium.ttf');
}
@font-face {
  font-family: Rubik-SemiBold;
  src: url('../src/assets/fonts/Rubik-SemiBold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
#root {
  display: flex;
}

.phone {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  overflow: clip;
}

/* A phone draws no browser outline: the field's own border shows the focus. */
.phone input,
.phone textarea {
  outline: none;
}

.panel {
  display: none;
}

@media (min-width: 760px) and (min-height: 520px) {
  #root {
    align-items: center;
    justify-content: center;
    gap: 36px;
    background: #dfe5e9;
  }
  .phone {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 48px);
    border: 8px solid #14202b;
    border-radius: 36px;
  }
  .panel {
    display: grid;
    gap: 10px;
    box-sizing: border-box;
    width: 300px;
    max-height: calc(100vh - 48px);
    padding: 20px;
    overflow: auto;
    border-radius: 20px;
    background: #fff;
    color: #14202b;
    font: 14px/1.4 Rubik-Regular, sans-serif;
  }
}

.panel h2,
.panel h3 {
  margin: 6px 0 0;
  font: 15px Rubik-Medium, sans-serif;
}
.panel h2 {
  margin: 0;
  font-size: 19px;
}
.panel p,
.panel ul {
  margin: 0;
  color: #566370;
}
.panel ul {
  padding-left: 18px;
  overflow-wrap: anywhere;
}
.panel div,
.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 6px;
}
.panel button,
.panel select {
  padding: 8px 10px;
  border: 0;
  border-radius: 10px;
  background: #e1f1ff;
  color: #0868c8;
  font: 14px Rubik-Medium, sans-serif;
  cursor: pointer;
}
.panel button {
  flex: auto;
}
