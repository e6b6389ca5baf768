@import '@fontsource/roboto/400.css';
@import '@fontsource/roboto/700.css';

body {
  display: flex;
  justify-content: center;
  align-items: flex-start;
  gap: 40px;
  margin: 24px;
  background: #dfe3ee;
  color: #000c29;
  font:
    14px/1.4 Roboto,
    sans-serif;
}
.phone {
  position: sticky;
  top: 24px;
  flex: none;
  width: 390px;
  height: min(844px, 100dvh - 64px);
  overflow: hidden;
  border: 8px solid #0a1128;
  border-radius: 52px;
  background: #f4f6fc;
  box-shadow: 0 16px 40px rgb(0 12 41 / 25%);
}
.phone::before,
.phone::after {
  content: '';
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 20px;
  pointer-events: none;
}
.phone::before {
  top: 10px;
  width: 110px;
  height: 28px;
  background: #000;
}
.phone::after {
  bottom: 8px;
  width: 130px;
  height: 5px;
  background: #7a84a6;
}
iframe {
  width: 100%;
  height: 100%;
  border: 0;
}
#panel {
  display: grid;
  gap: 12px;
  width: 400px;
}
h1 {
  margin: 0;
  font-size: 24px;
}
h2 {
  margin: 0;
  font-size: 15px;
}
p {
  margin: 0;
  color: #444e70;
  white-space: pre-line;
  overflow-wrap: anywhere;
}
a {
  color: #002682;
}
section {
  display: grid;
  gap: 8px;
  padding: 14px 16px;
  border-radius: 16px;
  background: #fff;
}
label {
  display: grid;
  grid-template-columns: 140px minmax(0, 1fr);
  align-items: center;
  gap: 8px;
}
select,
button {
  min-height: 34px;
  padding: 0 12px;
  border: 0;
  border-radius: 10px;
  background: #e5ecff;
  color: #002682;
  font: inherit;
  cursor: pointer;
}
button:disabled {
  opacity: 0.5;
  cursor: default;
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

@media (width < 880px) {
  body {
    margin: 0;
  }
  .phone {
    top: 0;
    width: 100vw;
    height: 100dvh;
    border: 0;
    border-radius: 0;
  }
  .phone::before,
  .phone::after,
  #panel {
    display: none;
  }
}
