<!doctype html>
<html lang="ru">
  <head>
    <meta charset="utf-8" />
    <title>Квадрат</title>
    <base href="/" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta
      name="description"
      content="Коммерческая недвижимость, проверенная кураторами: поиск, расчёт доходности и сделка в одном приложении"
    />
    <meta name="format-detection" content="telephone=no" />
    <meta name="theme-color" content="#ffffff" />
    <link rel="icon" type="image/svg+xml" href="icons/icon.svg" />
    <link rel="apple-touch-icon" href="icons/apple-touch-icon.png" />
    <link rel="manifest" href="manifest.webmanifest" />
    <style>
      /* No script shows this notice, since a browser that needs it may run none of ours. */
      #kv-not-started {
        position: fixed;
        top: 0;
        right: 0;
        bottom: 0;
        left: 0;
        z-index: 2;
        padding: 15vh 24px;
        overflow: auto;
        background: var(--kv-ground, #fff);
        text-align: center;
      }
      #kv-not-started p {
        max-width: 32em;
        margin: 1em auto;
      }
      /* A browser from 2023 or later gets its chance to start the app. */
      @supports (color: color-mix(in srgb, red, red)) {
        #kv-not-started {
          z-index: 0;
          visibility: hidden;
          animation: kv-not-started 0s 20s forwards !important;
        }
        kv-app:not(:empty) ~ #kv-not-started {
          display: none;
        }
      }
      @keyframes kv-not-started {
        to {
          visibility: visible;
        }
      }
    </style>
  </head>
  <body>
    <kv-app></kv-app>
    <div id="kv-not-started" lang="ru" data-nosnippet>
      <h2>Квадрат не запускается</h2>
      <p>Проверьте сеть и обновите браузер: нужен Chrome или Firefox от версии 119 либо Safari (iOS) от версии 17.</p>
      <p lang="en">
        Kvadrat cannot start. Check your connection and update your browser: it needs Chrome or Firefox 119, or Safari
        (iOS) 17, or later.
      </p>
    </div>
  </body>
</html>
