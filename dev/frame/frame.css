body {
  margin: 0;
  background: #ececef;
  color: #111114;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
main {
  display: flex;
  flex-wrap: wrap;
  gap: 32px;
  align-items: flex-start;
  justify-content: center;
  padding: 16px;
}
iframe {
  flex: none;
  border: 10px solid #111114;
  border-radius: 44px;
  background: #fff;
}
aside {
  display: grid;
  gap: 20px;
  width: 260px;
  padding: 12px 0;
}
h1 {
  margin: 0;
  font-size: 18px;
}
fieldset {
  display: grid;
  gap: 8px;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
legend {
  margin-bottom: 8px;
  padding: 0;
  font-weight: 600;
}
button,
select,
input[type="url"] {
  box-sizing: border-box;
  width: 100%;
  padding: 9px 12px;
  border: 1px solid #d0d0d6;
  border-radius: 8px;
  background: #fff;
  font: inherit;
  text-align: left;
}
button:hover {
  border-color: #111114;
  cursor: pointer;
}
button::first-letter {
  text-transform: uppercase;
}
[role="alert"] {
  margin: 0;
  color: #c00;
}

/* In a phone-sized window the app fills it, and the panel follows below. */
@media (max-width: 500px) {
  main {
    padding: 0;
  }
  iframe {
    width: 100%;
    height: 100dvh;
    border: 0;
    border-radius: 0;
  }
}
