@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  html {
    color-scheme: light dark;
    background-color: var(--color-page);
    -webkit-font-smoothing: antialiased;
  }

  html :focus-visible {
    outline: 2px solid var(--color-ink);
    outline-offset: -2px;
  }
}
