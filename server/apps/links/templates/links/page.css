@font-face { font-family: Montserrat; font-display: swap; src: url(/fonts/Montserrat-Regular.woff2) }
@font-face { font-family: Montserrat; font-display: swap; font-weight: 700; src: url(/fonts/Montserrat-Bold.woff2) }
* { box-sizing: border-box; margin: 0 }
body { display: flex; flex-direction: column; gap: 24px; max-width: 440px; min-height: 100vh; min-height: 100dvh; margin: auto; padding: 16px; background: #fff; color: #111114; font: 14px/20px Montserrat, sans-serif }
a { display: inline-flex; align-items: center; min-height: 44px; color: #c00; font-weight: 700; text-decoration: none }
a:active { opacity: 0.6 }
header { display: flex; align-items: center; gap: 4px }
header strong { flex: 1; font-size: 22px; letter-spacing: -0.6px }
main { display: grid; flex: 1; align-content: center; gap: 16px; text-align: center }
main svg { width: 96px; height: 96px; margin: 0 auto 8px; padding: 20px; border-radius: 28px; background: #fff2f2 }
h1 { font-size: 22px; line-height: 28px }
p { color: #66667a }
footer { display: grid; gap: 12px; text-align: center }
.button { justify-content: center; min-height: 48px; padding: 12px; border: 1px solid #66667a; border-radius: 8px; color: #111114; font-size: 15px }
.primary { margin-top: 8px; border: 0; background: #c00; color: #fff }
.stores { display: flex; gap: 12px }
.stores a { flex: 1 }
