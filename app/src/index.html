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
  </head>
  <body>
    <kv-app></kv-app>
  </body>
</html>
