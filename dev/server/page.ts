const IS_DEVELOPMENT = process.env.PREVIEW_MODE !== 'production';

export const BUNDLE_PATH = `/dev/index.bundle?platform=web&dev=${IS_DEVELOPMENT}&minify=false`;

const FONT_FAMILIES = ['Raleway-Bold', 'Roboto-Regular', 'Roboto-Medium', 'Roboto-Bold', 'MaterialDesignIcons'];

export function renderPage(): string {
  const fontFaces = FONT_FAMILIES.map(
    (family) => `@font-face { font-family: '${family}'; src: url('/${family}.ttf'); }`
  );
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Orderfolio</title>
    <link rel="icon" href="data:,">
    <style>
      ${fontFaces.join('\n')}
      html, body, #root { height: 100%; margin: 0; overflow: hidden; }
      #root { display: flex; flex-direction: column; }
      #root > p { margin: auto; padding: 24px; font: 15px Roboto-Regular; color: #66666E; }
      input, textarea { outline: none; }
      /* A multiline input grows with its text on the phone. */
      textarea { field-sizing: content; }
      /* Navigators hide covered screens with display: none, where FlashList measures empty rows and mounts them all. */
      [aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }
    </style>
  </head>
  <body>
    <div id="root"><p>Loading Orderfolio…</p></div>
    <script type="module">import '/pdf.min.mjs';</script>
    <script defer src="${BUNDLE_PATH}"></script>
  </body>
</html>`;
}
