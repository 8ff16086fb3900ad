<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>Sketchweek</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Pretendard-Regular;
        src: url('/assets/src/app/assets/fonts/Pretendard-Regular.otf');
      }
      @font-face {
        font-family: Pretendard-Medium;
        src: url('/assets/src/app/assets/fonts/Pretendard-Medium.otf');
      }
      @font-face {
        font-family: Pretendard-SemiBold;
        src: url('/assets/src/app/assets/fonts/Pretendard-SemiBold.otf');
      }
      @font-face {
        font-family: Pretendard-Bold;
        src: url('/assets/src/app/assets/fonts/Pretendard-Bold.otf');
      }

      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: clip;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
        flex-direction: column;
        user-select: none;
        -webkit-tap-highlight-color: transparent;
      }

      /* A phone draws no frame around a text input or a picker, and no permanent scroll bars. */
      input,
      textarea,
      select {
        min-width: 0;
        border: 0;
        outline: 0;
        background: transparent;
      }
      /* On a phone, a multiline input grows with its text and an icon keeps its size. */
      textarea {
        field-sizing: content;
      }
      svg {
        flex-shrink: 0;
      }
      select {
        margin: 0 12px;
      }
      option {
        background: Canvas;
      }
      * {
        scrollbar-width: none;
      }

      /* react-native-web ignores `snapToInterval`. */
      [data-testid='carousel'] {
        scroll-snap-type: x mandatory;
      }
      [data-testid='carousel-page'] {
        scroll-snap-align: center;
      }

      #progress {
        margin: auto;
        padding: 20px;
        font:
          15px/20px Pretendard-Regular,
          sans-serif;
        text-align: center;
        white-space: pre-line;
      }
      progress {
        accent-color: #00817b;
      }
    </style>
  </head>
  <body>
    <div id="root">
      <div id="progress">
        <progress aria-label="Building"></progress>
        <p>Building Sketchweek. The first build takes up to a minute.</p>
      </div>
    </div>
    <script
      defer
      src="/dev/main.bundle?platform=web"
      onerror="document.getElementById('progress').textContent = 'The build failed. The terminal shows why.'"
    ></script>
  </body>
</html>
