"""The labelled photos of `manifest.csv` and their evaluation subsets."""

import csv
import zlib
from dataclasses import dataclass
from pathlib import Path

import numpy as np
from PIL import Image

from classifier.types import CulpritCode

LOW_RISK_CULPRITS = frozenset(
    {
        CulpritCode.MOSQUITO,
        CulpritCode.FLEA,
        CulpritCode.BEDBUG,
        CulpritCode.CHIGGER,
        CulpritCode.ANT,
    }
)
REFERRAL_FINDINGS = frozenset(
    {
        "erythema_migrans",
        "cellulitis",
        "shingles",
        "impetigo",
        "basal_cell_carcinoma",
        "squamous_cell_carcinoma",
        "melanoma",
    }
)
DARKER_SKIN_TAGS = frozenset(
    {"fitzpatrick_3_6", "fitzpatrick_4", "fitzpatrick_5", "fitzpatrick_6", "skin_of_color"}
)


@dataclass(frozen=True)
class Photo:
    path: Path
    full_size_path: Path | None
    group_id: str
    culprit_code: CulpritCode
    finding: str
    skin_tone_tag: str

    @property
    def is_named_culprit(self) -> bool:
        return self.culprit_code is not CulpritCode.OTHER

    @property
    def is_low_risk(self) -> bool:
        return self.culprit_code in LOW_RISK_CULPRITS

    @property
    def needs_referral(self) -> bool:
        return self.finding in REFERRAL_FINDINGS

    @property
    def is_skin(self) -> bool:
        return self.finding != "not_skin"

    @property
    def has_darker_skin_tag(self) -> bool:
        return self.skin_tone_tag in DARKER_SKIN_TAGS


def load_photos(data_directory: Path, split: str) -> list[Photo]:
    with (data_directory / "manifest.csv").open(newline="", encoding="utf-8") as manifest:
        rows = [row for row in csv.DictReader(manifest) if row["split"] == split]
    return [_parse_row(row, data_directory) for row in rows]


def load_image(path: Path) -> Image.Image:
    with Image.open(path) as image:
        return image.convert("RGB")


def create_photo_rng(photo: Photo, seed: int) -> np.random.Generator:
    """Return a generator that depends on `seed` and the file name, not on processing order."""
    return np.random.default_rng([seed, zlib.crc32(photo.path.name.encode())])


def _parse_row(row: dict[str, str], data_directory: Path) -> Photo:
    path = data_directory / row["file"]
    has_full_size = row["has_full_size"] == "True"
    return Photo(
        path=path,
        full_size_path=data_directory / "full_size" / path.name if has_full_size else None,
        group_id=row["group_id"],
        culprit_code=CulpritCode(row["culprit_code"]),
        finding=row["finding"],
        skin_tone_tag=row["skin_tone_group"],
    )
