"""Converts an upload to JPEG files that another PDF can print as pages."""

import shutil
from dataclasses import dataclass
from pathlib import Path
from tempfile import mkdtemp

from apps.common.decoding import run_decoder
from apps.files.models import Upload, UploadKind


@dataclass(frozen=True)
class PageImages:
    # The first pages of a long PDF, and none of a damaged or password-protected one.
    paths: list[Path]
    total_page_count: int


def save_page_images(upload: Upload, parent_directory: Path) -> PageImages:
    """Save the pages of `upload` in a new directory under `parent_directory`."""
    directory = Path(mkdtemp(dir=parent_directory))
    if upload.kind == UploadKind.PHOTO:
        return PageImages([_copy_upload(upload, directory / "photo.jpg")], 1)
    pdf_path = _copy_upload(upload, directory / "document.pdf")
    result = run_decoder("apps.files.pdf_rasterizer", str(pdf_path), str(directory))
    if result.returncode != 0:
        return PageImages([], 0)
    return PageImages(sorted(directory.glob("*.jpg")), int(result.stdout))


def _copy_upload(upload: Upload, path: Path) -> Path:
    with upload.file.open() as source, path.open("wb") as destination:
        shutil.copyfileobj(source, destination)
    return path
