@use 'sass:list';

// Each colour in the light theme and in the dark one.
$colours: (
  ink: #12202f #e9eef5,
  muted: #566476 #9dabbd,
  ground: #f4f5f7 #0c141d,
  surface: #ffffff #17222f,
  field: #eef0f3 #233141,
  line: #e1e5ea #2a394a,
  edge: #8591a1 #6d7d91,
  pressed: #12202f14 #ffffff1a,
  darkroom: #05080c #05080c,
  action: #1f4fd8 #93b1ff,
  action-fill: #1f4fd8 #3563e9,
  on-action: #ffffff #ffffff,
  action-soft: #e8eefd #1e2f55,
  done: #0a6e4a #62d3a4,
  done-soft: #e2f4ec #14362c,
  waiting: #7d4e00 #f3c46f,
  waiting-soft: #fdefd6 #3a2d12,
  danger: #bb2532 #ff9aa1,
  danger-soft: #fde9ea #44202a,
);

@mixin palette($column) {
  color-scheme: list.nth(light dark, $column);

  @each $name, $pair in $colours {
    --kv-#{$name}: #{list.nth($pair, $column)};
  }
}

:root {
  @include palette(1);
  --kv-radius: 16px;
  --kv-radius-control: 12px;
  // Text that is large already grows half as fast as the rest, as on Android.
  --kv-heading-size: calc(0.625rem + 10px);
  --kv-gutter: 12px;
  --kv-shadow: 0 4px 16px #0c141d33;
  --kv-bottom-inset: var(--ion-safe-area-bottom);

  --ion-font-family: Inter, 'Inter stand-in', system-ui, sans-serif;
  --ion-background-color: var(--kv-ground);
  --ion-text-color: var(--kv-ink);
  --ion-color-primary: var(--kv-action-fill);
}

// Paper is always light.
@media screen {
  :root[data-theme='dark'] {
    @include palette(2);
  }
}

// Until the app has read its own setting.
@media screen and (prefers-color-scheme: dark) {
  :root:not([data-theme]) {
    @include palette(2);
  }
}
