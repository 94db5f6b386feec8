@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url("/inter-400.ttf");
}
@font-face {
  font-family: Inter;
  font-weight: 500;
  src: url("/inter-500.ttf");
}

:root {
  color-scheme: light dark;
  --background: light-dark(#ffffff, #121211);
  --surface: light-dark(#f5f5f4, #1f1f1d);
  --border: light-dark(#e7e7e4, #30302d);
  --text: light-dark(#1b1b1a, #f4f4f2);
  --text-muted: light-dark(#666663, #a6a6a1);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  border-top: 4px solid #ffd84a;
  background: var(--background);
  color: var(--text);
  font:
    14px/1.5 Inter,
    system-ui,
    sans-serif;
}

main {
  max-width: 760px;
  margin: 0 auto;
  padding: 48px 16px;
}

h1,
h2,
h3,
strong,
th,
button,
.chip {
  font-weight: 500;
}

h1 {
  font-size: 24px;
}

h2,
strong {
  font-size: 18px;
}

h3 {
  font-size: 16px;
}

p,
th,
code {
  color: var(--text-muted);
}

section {
  display: grid;
  gap: 12px;
  margin-top: 32px;
}

article {
  display: grid;
  gap: 16px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
}

header,
footer,
form {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

table {
  border-collapse: collapse;
}

th,
td {
  padding: 8px 0;
  border-bottom: 1px solid var(--border);
  text-align: left;
}

th,
code,
.chip {
  font-size: 12px;
}

th + th,
td + td {
  width: 88px;
  font-variant-numeric: tabular-nums;
  text-align: right;
}

code {
  display: block;
}

button {
  min-width: 96px;
  min-height: 48px;
  border: 0;
  border-radius: 12px;
  background: var(--surface);
  color: var(--text);
  font-family: inherit;
  font-size: 14px;
  cursor: pointer;
}

button.primary {
  background: var(--text);
  color: var(--background);
}

button:hover {
  opacity: 0.85;
}

.chip {
  padding: 4px 8px;
  border-radius: 8px;
  background: var(--surface);
}

.chip.pending {
  background: light-dark(#fff0d6, #38270c);
  color: light-dark(#8a4b00, #ffc46b);
}

.chip.approved {
  background: light-dark(#e4f5ea, #12301f);
  color: light-dark(#17693f, #7ed9a3);
}

.chip.rejected {
  background: light-dark(#fdecea, #3a1815);
  color: light-dark(#b42318, #ff9a8f);
}

.empty {
  padding: 32px 16px;
  border-radius: 16px;
  background: var(--surface);
  text-align: center;
}
