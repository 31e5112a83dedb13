@page {
  size: a4;
  margin: 10mm;
}

// Ionic pins every screen to the window, which would print one window's worth. Here the content flows on over pages.
@media print {
  :root {
    --kv-ground: #fff !important;
    --ion-background-color: #fff !important;
    print-color-adjust: exact;
  }

  html,
  body,
  ion-app,
  ion-tabs,
  .tabs-inner,
  ion-router-outlet,
  .ion-page:not(.ion-page-hidden),
  ion-content,
  ion-content::part(scroll) {
    position: static !important;
    display: block !important;
    overflow: visible !important;
    height: auto !important;
    max-height: none !important;
    contain: none !important;
    container-type: normal !important;
    transform: none !important;
  }

  ion-content::part(background) {
    display: none;
  }

  ion-content > .body {
    display: block !important;
    padding: 0 !important;
    max-width: none !important;
  }

  // A table that breaks inside a card's grid repeats its head, and then runs over what follows it.
  .row,
  kv-listing-page table {
    break-inside: avoid;
  }

  h2 {
    break-after: avoid;
  }

  kv-top-bar,
  ion-tab-bar,
  ion-toast,
  kv-page > :is(.header, .bar),
  .icon-btn,
  .btn,
  .screen-only {
    display: none !important;
  }
}
