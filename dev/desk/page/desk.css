:root {
  color-scheme: light dark;
  --accent: light-dark(#b0215f, #f58cb8);
  --tint: light-dark(#fcecf3, #3a1b29);
  --surface: light-dark(#fff, #1c191e);
  --line: light-dark(#e8e4e8, #322d35);
  --muted: light-dark(#675f67, #aba2ab);
}

body {
  max-width: 1100px;
  margin: 0 auto;
  padding: 24px 16px;
  background: light-dark(#faf9fa, #121013);
  color: light-dark(#1b141a, #f5f1f4);
  font:
    15px/1.45 'IBM Plex Sans',
    system-ui,
    sans-serif;
}

h1,
h2,
p,
ol {
  margin: 0;
  padding: 0;
}
h1 {
  color: var(--accent);
}
h1 span {
  color: var(--muted);
  font-weight: 400;
}
h2 {
  margin-bottom: 12px;
  font-size: 16px;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
header a {
  padding: 12px 20px;
  border-radius: 16px;
  background: var(--accent);
  color: var(--surface);
  font-weight: 600;
  text-decoration: none;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(420px, 100%), 1fr));
  gap: 16px;
  margin-top: 24px;
}
section {
  padding: 20px;
  border: 1px solid var(--line);
  border-radius: 20px;
  background: var(--surface);
}
output {
  padding: 2px 10px;
  border-radius: 99px;
  background: var(--tint);
  color: var(--accent);
  font-size: 13px;
}
li {
  padding: 12px 0;
  border-top: 1px solid var(--line);
  list-style: none;
  overflow-wrap: anywhere;
}
ol:empty::before {
  content: attr(data-empty);
  color: var(--muted);
}
summary {
  color: var(--muted);
  cursor: pointer;
}
iframe {
  width: 100%;
  height: 440px;
  margin-top: 8px;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: #fff;
}
button,
label {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 10px 14px;
  border: 1px solid var(--line);
  border-radius: 99px;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
button:hover,
label:has(:checked) {
  background: var(--tint);
  color: var(--accent);
}
button:disabled {
  opacity: 0.5;
  cursor: progress;
}
input {
  margin: 0;
  accent-color: var(--accent);
}
.muted {
  color: var(--muted);
}
.choices {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  margin-top: 12px;
}
.choices b {
  width: 72px;
  font-weight: 500;
}
#now {
  font-size: 24px;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
}
#problem:not(:empty) {
  margin-top: 16px;
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--tint);
  color: var(--accent);
}
