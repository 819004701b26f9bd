"""Objects that people add to a photo: a coin for scale and a pen outline around the mark."""

import numpy as np
from numpy.random import Generator
from PIL import Image, ImageChops, ImageDraw

COIN_COLORS = ((192, 192, 196), (150, 152, 155), (184, 115, 60), (130, 82, 52), (205, 172, 85))
COIN_SPRITE_SIDE_PX = 128
INK_COLORS = ((25, 25, 35), (35, 50, 140), (85, 45, 130))


def add_coin(image: Image.Image, rng: Generator) -> Image.Image:
    """Paste a coin of 12% to 30% of the short edge between the centre and the border."""
    diameter = round(min(image.size) * rng.uniform(0.12, 0.3))
    coin = _render_coin(rng).resize((diameter, diameter), Image.Resampling.LANCZOS)
    angle = rng.uniform(0, 2 * np.pi)
    direction = np.array([np.cos(angle), np.sin(angle)])
    relative_position = np.clip(0.5 + rng.uniform(0.35, 0.65) * direction, 0, 1)
    left, top = relative_position * (np.array(image.size) - diameter)
    result = image.copy()
    result.paste(coin, (round(left), round(top)), coin)
    return result


def add_pen_outline(image: Image.Image, rng: Generator) -> Image.Image:
    """Draw an irregular, possibly open or dashed, ring around the centre."""
    angles = rng.uniform(0, 2 * np.pi) + np.linspace(0, rng.uniform(1.4, 2) * np.pi, 72)
    radius = rng.uniform(0.26, 0.44) * min(image.size)
    radii = radius * (1 + rng.uniform(-0.1, 0.1) * np.sin(2 * angles) + 0.04 * np.cos(3 * angles))
    xs = image.width / 2 + radii * np.cos(angles)
    ys = image.height / 2 + radii * np.sin(angles)
    points = list(zip(xs.tolist(), ys.tolist(), strict=True))
    ink = (*INK_COLORS[rng.integers(len(INK_COLORS))], int(rng.integers(130, 240)))
    width = max(1, round(min(image.size) * rng.uniform(0.005, 0.018)))
    dash_point_count = 3 if rng.random() < 0.3 else 5
    result = image.copy()
    draw = ImageDraw.Draw(result, "RGBA")
    for start in range(0, len(points), 4):
        draw.line(points[start : start + dash_point_count], ink, width, joint="curve")
    return result


def _render_coin(rng: Generator) -> Image.Image:
    side = COIN_SPRITE_SIDE_PX
    relief_side = int(rng.integers(4, 24))
    relief = rng.normal(128, rng.uniform(0, 30), (relief_side, relief_side))
    shading = Image.fromarray(relief.clip(0, 255).astype(np.uint8)).resize((side, side))
    draw = ImageDraw.Draw(shading)
    for inset in (0, int(rng.integers(0, 20))):
        bounds = (inset, inset, side - inset, side - inset)
        draw.ellipse(bounds, outline=int(rng.integers(60, 150)), width=int(rng.integers(2, 7)))
    if rng.random() < 0.5:
        denomination = str(rng.choice([1, 2, 5, 10, 20, 50]))
        draw.text((side / 2, side / 2), denomination, fill=85, anchor="mm", font_size=side / 2)
    metal = Image.new("RGB", shading.size, COIN_COLORS[rng.integers(len(COIN_COLORS))])
    coin = ImageChops.add(metal, shading.convert("RGB"), offset=-128)
    mask = Image.new("L", coin.size)
    ImageDraw.Draw(mask).ellipse((0, 0, side, side), fill=255)
    coin.putalpha(mask)
    return coin.rotate(rng.uniform(0, 360), Image.Resampling.BILINEAR)
