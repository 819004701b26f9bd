from topology.api_client import PHOTO_DIRECTORY

BITE_PHOTO = (PHOTO_DIRECTORY / "bite.jpg").read_bytes()
BLURRY_PHOTO = (PHOTO_DIRECTORY / "blurry.jpg").read_bytes()
DARK_PHOTO = (PHOTO_DIRECTORY / "dark.jpg").read_bytes()
