<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dojang preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/fonts.css" />
    <style>
      body {
        display: flex;
        justify-content: center;
        align-items: center;
        gap: 40px;
        height: 100dvh;
        margin: 0;
        background: #dcdde2;
        color: #1a1c22;
        font: 13px Pretendard-Regular;
      }
      iframe {
        flex: none;
        width: 390px;
        height: min(844px, 100dvh - 48px);
        border: 8px solid #0f1014;
        border-radius: 32px;
        background: #1a1c22;
      }
      aside {
        width: 340px;
        max-height: calc(100dvh - 32px);
        overflow-y: auto;
      }
      section {
        display: flex;
        flex-wrap: wrap;
        gap: 6px;
        margin-bottom: 10px;
        padding: 12px;
        border-radius: 12px;
        background: #fff;
      }
      section:empty {
        display: none;
      }
      h2 {
        width: 100%;
        margin: 0 0 2px;
        font: 14px Pretendard-Bold;
      }
      button {
        padding: 6px 9px;
        border: 1px solid #d1d5db;
        border-radius: 8px;
        background: #f8f9fa;
        color: inherit;
        font: inherit;
        cursor: pointer;
      }
      button:active {
        opacity: 0.5;
      }
      button[aria-pressed='true'] {
        border-color: #1a1c22;
        background: #1a1c22;
        color: #fff;
      }
      @media (max-width: 820px) {
        aside {
          display: none;
        }
      }
      @media (max-width: 520px) {
        iframe {
          width: 100%;
          height: 100%;
          border: 0;
          border-radius: 0;
        }
      }
    </style>
  </head>
  <body>
    <iframe title="Dojang" src="/app.html"></iframe>
    <aside></aside>
    <script type="module" src="/panel.js"></script>
  </body>
</html>
