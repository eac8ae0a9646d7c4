"""Draws the picture that the demo's damage claim attaches."""

from io import BytesIO

from django.core.files.base import ContentFile
from PIL import Image, ImageDraw

BAG_WIDTH = 400
BAG_HEIGHT = 130


def draw_bag(draw: ImageDraw.ImageDraw, left: int, top: int) -> None:
    bounds = (left, top, left + BAG_WIDTH, top + BAG_HEIGHT)
    draw.rounded_rectangle(bounds, radius=48, fill="#dcc39a", outline="#b39769", width=4)
    draw.rectangle((left + 60, top + 4, left + 84, top + BAG_HEIGHT - 4), fill="#1a5fd6")
    draw.text((left + 110, top + 30), "Millrace", fill="#0b1b33", font_size=40)
    draw.text((left + 112, top + 78), "25 kg net", fill="#5b4a2e", font_size=22)


def build_torn_bags_photo() -> "ContentFile[bytes]":
    image = Image.new("RGB", (1200, 900), "#c9ced6")
    draw = ImageDraw.Draw(image)
    draw.rectangle((0, 700, 1200, 900), fill="#8d939c")
    draw.rectangle((170, 690, 1030, 714), fill="#a87b46")
    for left in (170, 555, 940):
        draw.rectangle((left, 714, left + 90, 770), fill="#8a6236")
    for top in range(560, 100, -BAG_HEIGHT):
        draw_bag(draw, 200, top)
        draw_bag(draw, 600, top)

    tear = [(740, 684), (772, 660), (800, 674), (836, 654), (868, 672), (915, 684)]
    draw.polygon(tear, fill="#fbfaf6", outline="#7a6240", width=3)
    draw.polygon([(805, 682), (850, 682), (866, 780), (790, 780)], fill="#fbfaf6")
    draw.ellipse((690, 760, 970, 830), fill="#fbfaf6")

    output = BytesIO()
    image.save(output, "JPEG", quality=88)
    return ContentFile(output.getvalue(), name="Torn bags.jpg")
