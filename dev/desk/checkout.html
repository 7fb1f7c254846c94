<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sample bank checkout</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="checkout.css" />
    <script type="module" src="checkout.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
