from reportlab.pdfgen.canvas import Canvas

from apps.common.pdf.styles import ACCENT_COLOUR, BOLD_FONT, TEXT_COLOUR

# The flame's outline as cubic Bézier curves on a square grid, with y pointing up.
GRID_SIZE = 24
FLAME_START = (9, 23)
FLAME_CURVES = [
    (10, 17.5, 17, 15, 17, 9),
    (17, 4.5, 13.3, 1, 8.5, 1),
    (3.7, 1, 0, 4.5, 0, 9),
    (0, 11.3, 0.9, 13.2, 2.4, 14.6),
    (2.7, 12.8, 3.6, 11.6, 5, 11.2),
    (4, 15.8, 5.4, 20.2, 9, 23),
]


def draw_logo(canvas: Canvas, *, x: float, y: float, height: float) -> None:
    """Draw the flame and the name with their bottom left corner at `x`, `y`."""
    canvas.saveState()
    canvas.translate(x, y)
    canvas.scale(height / GRID_SIZE, height / GRID_SIZE)
    flame = canvas.beginPath()
    flame.moveTo(*FLAME_START)
    for curve in FLAME_CURVES:
        flame.curveTo(*curve)
    canvas.setFillColor(ACCENT_COLOUR)
    canvas.drawPath(flame, stroke=0, fill=1)
    canvas.setFillColor(TEXT_COLOUR)
    canvas.setFont(BOLD_FONT, 20)
    canvas.drawString(23, 4.5, "pilotlight", charSpace=-0.4)
    canvas.restoreState()
