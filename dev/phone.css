/* What a phone's system provides: insets, status bar and home indicator. */

/* A small Android phone, or on a tall viewport an iPhone with a notch. */
:root {
  --inset-top: 24px;
  --inset-bottom: 16px;
}
@media (min-height: 700px) {
  :root {
    --inset-top: 47px;
    --inset-bottom: 34px;
  }
}

/* A page cannot set env(safe-area-inset-*), so these rules add the insets to
   the elements that use it: the safe-area library's probe, and sheets. */
[style*="safe-area-inset-top"] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}
[style*="safe-area-inset-bottom"]:not([style*="safe-area-inset-top"]) {
  border-bottom: var(--inset-bottom) solid transparent;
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
  flex-direction: column;
}
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 100000;
  pointer-events: none;
}
.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 0 28px;
  font: 14px Montserrat-SemiBold;
}
.home-indicator {
  inset: auto 33% calc(var(--inset-bottom) / 4);
  height: 4px;
  border-radius: 2px;
  background: #000;
}

.card-form {
  flex: 1;
  border: 0;
}
.qr-scanner {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  background: #222;
}
.qr-scanner input {
  width: 210px;
  padding: 8px;
  font-size: 11px;
}

/* As on a phone, a multiline field grows with its text. */
textarea {
  field-sizing: content;
}

/* A switch, at the size and in the shape that iOS draws it. */
div:has(> input[role="switch"]) {
  width: 51px !important;
  height: 31px !important;

  & > :nth-child(1) {
    height: 100%;
    border-radius: 16px !important;
  }
  & > :nth-child(2) {
    top: 2px;
    width: 27px !important;
    height: 27px !important;
    margin-left: 2px !important;
    background-color: #fff !important;
  }
  &:has(:checked) > :nth-child(2) {
    margin-left: -29px !important;
  }
}

/* With `overflow: hidden`, scrolling to a control in a sheet that is still
   opening scrolls this wrapper, and leaves the sheet too high. */
[data-vaul-detached-wrapper] {
  overflow: clip !important;
}
