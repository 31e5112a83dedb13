html {
  font-family: var(--ion-font-family);
  -webkit-font-smoothing: antialiased;

  // iOS gives a page the reader's text size only through its system font, whose size `rem` then follows.
  @supports (-webkit-touch-callout: none) {
    font: var(--ion-dynamic-font);
    font-family: var(--ion-font-family);
  }
}

body {
  background: var(--kv-ground);
  color: var(--kv-ink);
  font-size: 0.9375rem;
  line-height: 1.4;
  overflow-wrap: break-word;
}

ion-app {
  container: screen / inline-size;
}

// With large text, a long Russian word is wider than its line.
@container screen (width < 20em) {
  ion-app > :lang(ru) {
    hyphens: auto;
    hyphenate-limit-chars: 12 3 3;
  }
}

h1,
h2,
h3,
h4,
p,
dl,
dd,
figure {
  margin: 0;
}

h1,
h2,
h3,
h4 {
  font-size: 1rem;
  font-weight: 700;
  letter-spacing: -0.01em;
  line-height: 1.3;
}

b,
strong {
  font-weight: 600;
}

a {
  color: var(--kv-action);
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

button {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}

ion-icon {
  flex: none;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--kv-action);
  outline-offset: 2px;
}

.price {
  font-size: 1.3125rem;
  font-weight: 700;
  letter-spacing: -0.02em;
  line-height: 1.25;
}

// A sum of `--letters` characters shrinks to fit its container, since a broken figure is misread.
.fitted {
  display: inline-block;
  font-size: min(1em, max(16px, 172cqw / var(--letters, 1)));
}

.muted {
  color: var(--kv-muted);
}

.small {
  font-size: 0.8125rem;
}

@each $tone in done, waiting, danger {
  .text-#{$tone} {
    color: var(--kv-#{$tone}) !important;
  }
}

.user-text {
  overflow-wrap: anywhere;
  white-space: pre-line;
}

.truncate {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.clamped {
  display: -webkit-box;
  overflow: hidden;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: var(--lines, 2);
}

.visually-hidden {
  position: absolute !important;
  overflow: hidden;
  width: 1px;
  height: 1px;
  clip-path: inset(50%);
  white-space: nowrap;
}

.logo {
  display: inline-block;
  width: 0.95em;
  height: 0.95em;
  padding: 0.13em;
  border: 0.12em solid;
  border-radius: 0.16em;
  background: currentColor content-box;
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    scroll-behavior: auto !important;
    transition: none !important;
  }
}
