:root {
  --accent: #c00;
  --accent-tint: #fff2f2;
  --text: #111114;
  --text-secondary: #66667a;
  --border: #ddd;
  accent-color: var(--accent);
}
body {
  margin: 0;
  background: #f1f1f4;
  color: var(--text);
  font:
    13px/18px Montserrat-Medium,
    system-ui;
}
main {
  display: flex;
  flex-wrap: wrap;
  gap: 24px 56px;
  align-items: center;
  justify-content: center;
  box-sizing: border-box;
  min-height: 100dvh;
  padding: 16px;
}
iframe {
  flex: none;
  /* Keeps the tab bar in view in a laptop's window. */
  max-height: max(640px, 100dvh - 52px);
  border: 10px solid var(--text);
  border-radius: 48px;
  background: #fff;
  box-shadow: 0 24px 56px rgb(17 17 20 / 20%);
}
aside {
  display: grid;
  gap: 18px;
  box-sizing: border-box;
  width: 460px;
  padding: 28px;
  border-radius: 28px;
  background: #fff;
}
h1 {
  display: flex;
  gap: 4px;
  align-items: center;
  margin: 0 0 4px;
  font: 28px/36px Montserrat-Bold;
  letter-spacing: -0.6px;
  text-transform: lowercase;
}
h2,
legend,
summary {
  margin: 0 0 10px;
  padding: 0;
  font: 15px/20px Montserrat-SemiBold;
}
summary {
  cursor: pointer;
}
details:not([open]) summary {
  margin: 0;
}
p,
ol {
  margin: 0;
  color: var(--text-secondary);
}
ol {
  display: grid;
  gap: 6px;
  padding-left: 20px;
}
strong,
li::marker {
  color: var(--text);
  font-family: Montserrat-SemiBold;
  font-weight: normal;
}
fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
.columns {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}
.inline {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 20px;
}
label {
  display: flex;
  gap: 4px;
  align-items: center;
}
button,
select,
input:not([type="checkbox"]) {
  box-sizing: border-box;
  width: 100%;
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: #fff;
  color: inherit;
  font: inherit;
  text-align: left;
}
button:hover,
select:hover {
  border-color: var(--accent);
  background: var(--accent-tint);
  cursor: pointer;
}
.role {
  display: grid;
  gap: 2px;
  align-content: start;
  padding: 12px;
  color: var(--text-secondary);
  font-size: 12px;
}
.role strong {
  color: var(--accent);
  font-size: 15px;
  text-transform: capitalize;
}
.mailbox {
  display: grid;
  gap: 12px;
  max-height: 280px;
  overflow-y: auto;
  overflow-wrap: anywhere;
  white-space: pre-line;
}
[role="alert"],
[role="status"] {
  grid-column: 1 / -1;
}
[role="alert"] {
  color: var(--accent);
}

/* In a phone-sized window the app fills it, and the panel follows below. */
@media (max-width: 500px) {
  main {
    padding: 0;
  }
  iframe {
    width: 100%;
    height: 100dvh;
    max-height: none;
    border: 0;
    border-radius: 0;
  }
}
