@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  html {
    color-scheme: light dark;
    background-color: var(--color-page);
    -webkit-font-smoothing: antialiased;
  }

  /* Prefixing extends the reset for `::placeholder` to empty inputs, in too faint a grey. */
  input:placeholder-shown,
  textarea:placeholder-shown {
    color: var(--color-muted);
  }

  html :focus-visible {
    outline: 2px solid var(--color-ink);
    outline-offset: -2px;
  }
}
