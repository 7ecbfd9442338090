<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <title>Inyeon on a phone</title>
  <style>
    body {
      display: grid;
      place-items: center;
      height: 100vh;
      margin: 0;
      background: #e5e0e5;
    }
    iframe {
      width: 390px;
      height: min(844px, 100vh - 32px);
      border: 1px solid #c9c4c9;
      border-radius: 24px;
      background: #fbf9f2;
    }
  </style>
  <iframe src="/" title="Inyeon" allow="camera; clipboard-write"></iframe>
</html>
