<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Pilotlight</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <div id="root">
      <p style="margin: 40vh 24px; font: 14px system-ui; text-align: center">
        Bundling the app. The first time takes a minute or two.
      </p>
    </div>
    <div class="status-bar" aria-hidden="true">
      <span>9:41</span>
      <svg width="72" height="13" viewBox="0 0 72 13">
        <path
          d="M1.5 11V9M6 11V7M10.5 11V4.5M15 11V2"
          stroke="#000"
          stroke-width="3"
          stroke-linecap="round"
        />
        <path
          d="M24 4.5a10 10 0 0 1 14 0M27 8a6 6 0 0 1 8 0M30.5 11.2h1"
          fill="none"
          stroke="#000"
          stroke-width="2.2"
          stroke-linecap="round"
        />
        <rect
          x="45.5"
          y="0.5"
          width="23"
          height="12"
          rx="3.5"
          fill="none"
          stroke="#888"
        />
        <rect x="47.5" y="2.5" width="19" height="8" rx="2" />
        <rect x="70" y="4.5" width="1.5" height="4" rx="1" fill="#888" />
      </svg>
    </div>
    <div class="home-indicator"></div>
    <script>
      // Playwright passes dev=false, since React's development build is slower.
      const isDev = new URLSearchParams(location.search).get("dev") !== "false"
      const script = document.createElement("script")
      script.src = `/dev/index.bundle?platform=web&dev=${isDev}&minify=false`
      script.onerror = async () => {
        const { message } = await (await fetch(script.src)).json()
        const output = document.createElement("pre")
        output.id = "bundle-error"
        output.style = "margin: 48px 8px; white-space: pre-wrap"
        output.textContent = message
        document.getElementById("root").replaceChildren(output)
      }
      document.body.append(script)
    </script>
  </body>
</html>
