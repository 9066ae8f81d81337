:root {
  --phone-width: 390px;
  --phone-height: min(844px, 100dvh - 48px);
  --phone-top: 24px;
  --phone-left: max(24px, 50vw - 380px);
}

/* `html` outranks Expo's page template, which turns scrolling off. */
html body {
  overflow-y: auto;
  background: #e4e7ea;
}

html #root {
  flex-wrap: wrap;
  gap: 0 48px;
  height: auto;
  padding: var(--phone-top) 0 0 var(--phone-left);
}

/* React Native's Modal is a fixed-position child of <body>. `contain` confines it to this box. */
.phone,
body > div:has([aria-modal]):not(#root) {
  width: var(--phone-width);
  height: var(--phone-height);
  border-radius: var(--phone-radius, 20px);
  contain: strict;
}

body > div:has([aria-modal]):not(#root) {
  position: absolute;
  top: var(--phone-top);
  left: var(--phone-left);
}

.phone {
  display: flex;
  flex-direction: column;
  background: #fff;
  box-shadow: 0 0 0 10px #3a4047;
}

.controls {
  display: grid;
  flex: 0 1 300px;
  align-content: start;
  gap: 14px;
  padding: 24px 16px;
  color: #14171a;
  font: 14px system-ui;
}

.controls h2,
.controls p {
  margin: 0;
}

.control {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 4px;
}

.control label {
  font-weight: 600;
}

.control input,
.control select {
  grid-column: 1 / -1;
  width: 100%;
  min-height: 28px;
  margin: 0;
  accent-color: #14171a;
  font: inherit;
}

.viewfinder {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  overflow: hidden;
  background: #000;
  color: #fff;
  font: 14px system-ui;
  container-type: size;
}

.viewfinder img {
  width: 100cqw;
  height: 100cqh;
  object-fit: cover;
  will-change: transform;
}

.viewfinder img.sideways {
  width: 100cqh;
  height: 100cqw;
}

.date-picker {
  display: flex;
  gap: 8px;
}

.date-picker > * {
  min-width: 0;
  min-height: 48px;
  font: 17px system-ui;
}

@media (max-width: 500px) {
  :root {
    --phone-width: 100vw;
    --phone-height: 100dvh;
    --phone-top: 0px;
    --phone-left: 0px;
    --phone-radius: 0px;
    scrollbar-width: none;
  }
}
