// Made by scripts/fonts.ts.

@mixin inter($subset, $range...) {
  @font-face {
    font-family: Inter;
    font-weight: 400 700;
    font-display: swap;
    src: url('fonts/inter-#{$subset}.woff2') format('woff2');
    unicode-range: $range;
  }
}

@include inter(latin-ext, U+20BD);
@include inter(cyrillic, U+400-45F, U+2116);
@include inter(latin, U+0-FF, U+2000-206F, U+20AC, U+2191, U+2193, U+2212);

// Arial stretched to Inter's measure, so that no line moves when Inter arrives.
@font-face {
  font-family: 'Inter stand-in';
  src: local('Arial'), local('Liberation Sans'), local('Roboto');
  size-adjust: 107%;
  ascent-override: 90.5%;
  descent-override: 22.5%;
  line-gap-override: 0%;
}
