<!doctype html>
<html lang="ru">
  <head>
    <meta charset="utf-8" />
    <title>Квадрат</title>
    <meta name="viewport" content="width=device-width, initial-scale=1" />
  </head>
  <body style="max-width: 32em; margin: 0 auto; padding: 15vh 24px; font: 16px/1.5 sans-serif">
    <h1 style="font-size: 22px">Квадрат не запускается</h1>
    <p>
      Обновите в магазине приложений Android System WebView и Chrome до версии 119 или новее, а на iPhone — систему.
      Затем откройте приложение снова.
    </p>
    <p lang="en">
      Kvadrat cannot start. Update Android System WebView and Chrome to version 119 or later in your app store, or iOS
      on an iPhone. Then open the app again.
    </p>
  </body>
</html>
