@font-face {
  font-family: Lato;
  src: url('/preview/fonts/Lato-Bold.ttf');
}
@font-face {
  font-family: Lato;
  font-weight: bold;
  src: url('/preview/fonts/Lato-Black.ttf');
}

body {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  justify-content: center;
  gap: 24px 48px;
  min-height: 100vh;
  box-sizing: border-box;
  margin: 0;
  padding: 16px 0;
  background: linear-gradient(135deg, #dce9f5, #eaf1f0, #e4efdd) fixed;
  color: #181b1f;
  font:
    15px/1.45 Lato,
    sans-serif;
}

iframe {
  width: min(390px, 100vw - 16px);
  height: clamp(600px, 100vh - 48px, 844px);
  border: 8px solid #181b1f;
  border-radius: 48px;
  box-shadow: 0 20px 50px #10182833;
}

main {
  display: grid;
  align-content: start;
  gap: 14px;
  width: min(460px, 100vw - 32px);
  max-height: calc(100vh - 32px);
  overflow-y: auto;
}

header,
label,
li {
  display: flex;
  align-items: center;
  gap: 14px;
}

header {
  margin-top: 16px;
}

h1,
h2,
p,
ul {
  margin: 0;
  padding: 0;
}

h1 {
  font-size: 28px;
  letter-spacing: -0.6px;
}

h1 span {
  color: #0066b2;
}

h2 {
  font-size: 18px;
}

p,
small,
#inbox:empty {
  display: block;
  color: #5e677a;
}

#inbox:empty::after {
  content: 'Every mail that the server sends shows here.';
}

section {
  padding: 16px;
  border-radius: 20px;
  background: #ffffffd9;
}

li {
  align-items: start;
  justify-content: space-between;
  padding: 8px 0;
}

li + li {
  border-top: 1px solid #eef0f2;
}

summary {
  display: block;
}

pre {
  font: inherit;
  font-size: 13px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

button {
  flex: none;
  min-height: 44px;
  padding: 0 16px;
  border: 0;
  border-radius: 13px;
  background: #e6f4ff;
  color: #0066b2;
  font: bold 14px Lato;
}

button:active {
  opacity: 0.7;
}

button:disabled {
  background: #f1f3f5;
  color: #626770;
  cursor: default;
}

button:empty {
  display: none;
}

button,
label,
summary {
  cursor: pointer;
}

input {
  width: 20px;
  height: 20px;
  margin: 0;
  accent-color: #0066b2;
}
