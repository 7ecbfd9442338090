body {
  word-break: keep-all;
  -webkit-font-smoothing: antialiased;
}

body :focus-visible {
  outline: 2px solid rgb(var(--plum));
  outline-offset: -2px;
}

/* The box around an input draws its ring. */
body :is(input, textarea):focus-visible {
  outline: none;
}

body * {
  scrollbar-width: thin;
}

/* Tailwind's reset would make these too pale. */
body :is(input, textarea):placeholder-shown,
body :is(input, textarea)::placeholder {
  color: rgb(var(--fg-faint));
}
