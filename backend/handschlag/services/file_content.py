"""Checks an upload by its bytes. The declared type and file name are never consulted."""

from io import SEEK_END, BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from handschlag.errors import InvalidInputError, PayloadTooLargeError
from handschlag.lang.common import BODY_TOO_LARGE
from handschlag.lang.files import TOO_MANY_PIXELS
from handschlag.lang.message import Message

MEGABYTE = 1024 * 1024
MAX_IMAGE_MEGABYTES = 2
MAX_RECEIPT_PDF_MEGABYTES = 10
MAX_DOCUMENT_MEGABYTES = 100
MAX_MEGAPIXELS = 25
IMAGE_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 80
# PDF readers accept this many arbitrary bytes before the header, and some scanners write them.
PDF_HEADER_WINDOW_BYTES = 1024


def get_size_bytes(content: BinaryIO) -> int:
    return content.seek(0, SEEK_END)


def check_size(content: BinaryIO, max_megabytes: int) -> None:
    if get_size_bytes(content) > max_megabytes * MEGABYTE:
        raise PayloadTooLargeError(BODY_TOO_LARGE.format(megabytes=max_megabytes))


def is_pdf(content: BinaryIO) -> bool:
    content.seek(0)
    return b"%PDF-" in content.read(PDF_HEADER_WINDOW_BYTES)


def place_on_white(source: Image.Image) -> Image.Image:
    """Return the pixels of `source` in a new RGB image, which has none of its metadata."""
    image = Image.new("RGB", source.size, "white")
    if source.has_transparency_data:
        overlay = source.convert("RGBA")
        image.paste(overlay, mask=overlay)
    else:
        image.paste(source)
    return image


def decode_upright_image(content: BinaryIO, type_error: Message) -> Image.Image:
    """Return the pixels alone, on white. The dimensions are checked before decoding."""
    pixel_error = PayloadTooLargeError(TOO_MANY_PIXELS.format(megapixels=MAX_MEGAPIXELS))
    content.seek(0)
    try:
        with Image.open(content, formats=IMAGE_FORMATS) as source:
            check_size(content, MAX_IMAGE_MEGABYTES)
            if source.width * source.height > MAX_MEGAPIXELS * 1_000_000:
                raise pixel_error
            ImageOps.exif_transpose(source, in_place=True)
            return place_on_white(source)
    except Image.DecompressionBombError as error:
        raise pixel_error from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidInputError(type_error) from error


def sanitize_image(content: BinaryIO, type_error: Message) -> BinaryIO:
    """Return an upright JPEG without metadata, within the size limit. Blocks on the CPU."""
    image = decode_upright_image(content, type_error)
    while True:
        output = BytesIO()
        image.save(output, "JPEG", quality=JPEG_QUALITY)
        if output.tell() <= MAX_IMAGE_MEGABYTES * MEGABYTE:
            return output
        image = ImageOps.scale(image, 0.8)
