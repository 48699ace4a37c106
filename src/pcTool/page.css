/* The colours are the app's theme, which the build writes as variables. */
@font-face {
  font-family: Figtree;
  src: url('@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf');
}
@font-face {
  font-family: Figtree;
  font-weight: 700;
  src: url('@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf');
}

* {
  box-sizing: border-box;
}
[hidden] {
  display: none !important;
}
body {
  margin: 0;
  font:
    1rem/1.4 Figtree,
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  color: var(--text);
  background: var(--page);
}
h1,
h2,
p {
  margin: 0;
}
h1 {
  font-size: 1.5rem;
}
h2 {
  font-size: 1.25rem;
}
header {
  padding: 24px 16px;
  border-radius: 0 0 24px 24px;
  text-align: center;
  color: var(--white);
  background: var(--gradient);
}
main {
  max-width: 960px;
  margin: auto;
  padding: 16px;
}
main,
section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}
.card,
.rows {
  border: 1px solid var(--hairline);
  border-radius: 16px;
  background: var(--surface);
}
.card {
  gap: 8px;
  padding: 16px;
}
.card label,
summary {
  font-weight: 700;
}
.card p,
dialog p,
caption {
  font-size: 0.875rem;
  color: var(--secondary);
}
summary {
  cursor: pointer;
}
.choices {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(13rem, 100%), 1fr));
  gap: 12px;
  margin-top: 12px;
}
.choices + .choices {
  max-height: 22.5rem;
  overflow-y: auto;
  padding-top: 12px;
  border-top: 1px solid var(--hairline);
}
.choice {
  overflow-wrap: anywhere;
}
select {
  width: 100%;
  min-height: 44px;
  margin: 4px 0;
  padding: 0 8px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  font: inherit;
  color: inherit;
  background: var(--surface);
}
textarea {
  padding: 12px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  font:
    0.875rem/1.5 ui-monospace,
    monospace;
  color: inherit;
  background: var(--surface);
  tab-size: 16;
  resize: vertical;
}

.callout {
  padding: 12px;
  border-radius: 12px;
  overflow-wrap: anywhere;
}
.info {
  color: var(--ink);
  background: var(--soft);
}
.warning {
  color: var(--warningInk);
  background: var(--warningSoft);
}
.danger {
  color: var(--dangerInk);
  background: var(--dangerSoft);
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
button {
  min-height: 52px;
  padding: 0 24px;
  border: 1.5px solid;
  border-radius: 16px;
  font: inherit;
  font-weight: 700;
  color: var(--ink);
  background: var(--surface);
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
.primary {
  border: 0;
  color: var(--white);
  background: var(--gradient);
}

.rows {
  overflow-x: auto;
}
table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.875rem;
}
caption,
th,
td {
  padding: 8px 16px;
  text-align: left;
}
th,
td {
  border-top: 1px solid var(--hairline);
}

dialog {
  padding: 16px 24px;
  border: 0;
  border-radius: 24px;
  text-align: center;
  color: inherit;
  background: var(--surface);
}
dialog::backdrop {
  background: var(--scrim);
}
dialog .buttons {
  justify-content: center;
}
canvas {
  display: block;
  width: min(80vw, 100vh - 12.5rem, 720px);
  max-width: 100%;
  margin: 8px auto;
}
