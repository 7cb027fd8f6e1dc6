from reportlab.pdfgen.canvas import Canvas

from apps.common.pdf.styles import ACCENT_COLOR, BOLD_FONT, TEXT_COLOR

# The app's logo mark as cubic Bézier curves. As in SVG, y points down.
GRID_SIZE = 24
FLAME_START = (12.2, 1.2)
FLAME_CURVES = [
    (12.7, 3.8, 14.2, 6.0, 16.5, 7.9),
    (18.8, 9.8, 20.0, 12.2, 20.0, 14.8),
    (20.0, 19.2, 16.4, 22.8, 12.0, 22.8),
    (7.6, 22.8, 4.0, 19.2, 4.0, 14.8),
    (4.0, 13.3, 4.5, 11.9, 5.4, 10.9),
    (5.8, 10.5, 6.4, 10.7, 6.5, 11.2),
    (6.8, 12.5, 7.5, 13.2, 8.5, 13.2),
    (9.5, 13.2, 10.2, 12.5, 10.2, 11.6),
    (10.2, 10.6, 9.8, 10.0, 9.3, 9.0),
    (8.1, 6.5, 9.0, 3.8, 12.2, 1.2),
]
FLAME_LEFT = 4


def draw_logo(canvas: Canvas, *, x: float, y: float, height: float) -> None:
    """Draw the flame and the name with their bottom left corner at `x`, `y`."""
    canvas.saveState()
    canvas.translate(x, y)
    canvas.scale(height / GRID_SIZE, height / GRID_SIZE)
    canvas.setFillColor(TEXT_COLOR)
    canvas.setFont(BOLD_FONT, 20)
    canvas.drawString(22, 4.5, "pilotlight", charSpace=-0.4)
    canvas.translate(-FLAME_LEFT, GRID_SIZE)
    canvas.scale(1, -1)
    flame = canvas.beginPath()
    flame.moveTo(*FLAME_START)
    for curve in FLAME_CURVES:
        flame.curveTo(*curve)
    canvas.setFillColor(ACCENT_COLOR)
    canvas.drawPath(flame, stroke=0, fill=1)
    canvas.restoreState()
